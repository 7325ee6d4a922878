import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useLargeText } from '../../hooks/useLargeText';
import { MENU_COURSES } from '../../rules/menus';
import { weekdayAndNumber } from '../../utils/dates';
import { dotted } from '../../utils/dotted';
import { Card } from '../ui/Card';
import { Tag } from '../ui/Tag';
import { Text } from '../ui/Text';
import { Wrap } from '../ui/Wrap';

function Allergens({ allergens, watched }) {
  const { t } = useTranslation();
  if (allergens.length === 0) {
    return (
      <Text variant="small" tone="muted">
        {t('canteen.noAllergensListed')}
      </Text>
    );
  }
  return (
    <Wrap>
      {allergens.map((allergen) => {
        const name = t(`canteen.allergens.${allergen}`);
        return watched?.includes(allergen) ? (
          <Tag key={allergen} tone="white" icon="warning" label={t('canteen.contains', { name })} />
        ) : (
          <Tag key={allergen} tone="warning" label={name} />
        );
      })}
    </Wrap>
  );
}

export function MenuCard({ day, menu, isToday, watched, ...card }) {
  const isTextLarge = useLargeText();
  const { t } = useTranslation();
  return (
    <Card isHighlighted={isToday} {...card}>
      <Text role="heading" aria-level={3} variant="eyebrow" tone="accent">
        {dotted(weekdayAndNumber(day), isToday && t('dates.today'))}
      </Text>
      {MENU_COURSES.filter((course) => menu?.[course]).map((course) => (
        <View key={course} className={isTextLarge ? '' : 'flex-row items-baseline gap-3'}>
          <Text variant="small" tone="muted" className="min-w-14 shrink-0">
            {t(`fields.${course}`)}
          </Text>
          <Text variant={course === 'main' ? 'strong' : 'body'} className="min-w-0 shrink">
            {menu[course]}
          </Text>
        </View>
      ))}
      {menu ? (
        <Allergens allergens={menu.allergens} watched={watched} />
      ) : (
        <Text tone="muted">{t('canteen.noMenu')}</Text>
      )}
    </Card>
  );
}
