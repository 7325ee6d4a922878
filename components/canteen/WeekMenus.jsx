import { useTranslation } from 'react-i18next';
import { Fold } from '../ui/Fold';
import { MenuCard } from './MenuCard';

/** In the current week the days gone by are folded away, so that today comes first. */
export function WeekMenus({ days, watched }) {
  const { t } = useTranslation();
  const cards = days.map((day) => <MenuCard key={day.day} {...day} watched={watched} />);
  const todayIndex = days.findIndex((day) => day.isToday);
  if (todayIndex <= 0) return cards;
  return (
    <>
      <Fold title={t('canteen.earlier')}>{cards.slice(0, todayIndex)}</Fold>
      {cards.slice(todayIndex)}
    </>
  );
}
