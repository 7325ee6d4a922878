import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Rect, Svg } from 'react-native-svg';
import { useColours } from '../../hooks/useColours';
import { REPORT_CATEGORIES } from '../../rules/reports';
import { monthAndYear } from '../../utils/dates';
import { dotted } from '../../utils/dotted';
import { translatedOptions, withAll } from '../../utils/options';
import { Card } from '../ui/Card';
import { Chips } from '../ui/Chips';
import { Text } from '../ui/Text';

const HEIGHT = 130;
const sum = (numbers) => numbers.reduce((total, number) => total + number, 0);
const countIn = ({ counts }, category) =>
  category ? (counts[category] ?? 0) : sum(Object.values(counts));

function Labels({ labels, tone }) {
  return (
    <View className="flex-row">
      {labels.map((label, index) => (
        <Text
          key={index}
          variant="tag"
          tone={tone}
          numberOfLines={1}
          adjustsFontSizeToFit
          className="flex-1 text-center"
        >
          {label}
        </Text>
      ))}
    </View>
  );
}

/** One category at a time, against all reports: no colour has to be told from another. */
export function ReportsChart({ months }) {
  const { t } = useTranslation();
  const colours = useColours();
  const [category, setCategory] = useState(null);

  const names = months.map(({ month }) => monthAndYear(`${month}-01`));
  const totals = months.map((month) => countIn(month, null));
  const counts = months.map((month) => countIn(month, category));
  const options = withAll(translatedOptions(REPORT_CATEGORIES, 'reports.categories')).map(
    ({ value, label }) => ({
      value,
      label: dotted(label, String(sum(months.map((month) => countIn(month, value))))),
    }),
  );

  function bars(values, fill) {
    const column = 100 / values.length;
    return values.map((value, index) => {
      const height = (value / Math.max(...totals, 1)) * (HEIGHT - 2) + 2;
      return (
        <Rect
          key={index}
          x={`${(index + 0.15) * column}%`}
          width={`${0.7 * column}%`}
          y={HEIGHT - height}
          height={height}
          rx={4}
          fill={fill}
        />
      );
    });
  }

  return (
    <>
      <Card>
        <View
          accessible
          role="img"
          aria-label={names.map((name, index) => `${name}, ${counts[index]}`).join('. ')}
          className="gap-1"
        >
          <Labels labels={counts} />
          <Svg width="100%" height={HEIGHT}>
            {bars(totals, colours.border)}
            {bars(counts, colours.accent)}
          </Svg>
          <Labels labels={names.map((name) => name[0])} tone="muted" />
        </View>
        <Text
          variant="small"
          tone="muted"
          className="text-center"
        >{`${names[0]} – ${names.at(-1)}`}</Text>
      </Card>
      <Chips
        label={t('fields.category')}
        options={options}
        value={category}
        onChange={setCategory}
      />
    </>
  );
}
