import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { MenuCard } from '../../components/canteen/MenuCard';
import { SchoolPicker, WeekPicker } from '../../components/canteen/WeekPicker';
import { NotLoaded } from '../../components/ui/Loaded';
import { OfflineNotice } from '../../components/ui/OfflineNotice';
import { Row } from '../../components/ui/Row';
import { Screen } from '../../components/ui/Screen';
import { Scroll } from '../../components/ui/Scroll';
import { useMenuWeek } from '../../hooks/useMenuWeek';
import { usePreference } from '../../hooks/usePreference';
import { menusPath } from '../../utils/paths';

export default function Canteen() {
  const { t } = useTranslation();
  const { read, monday, setMonday, schools, school, setSchool, days } = useMenuWeek(menusPath);
  const [watched] = usePreference('allergens', []);
  const scroll = useRef(null);
  const hasOpenedOnToday = useRef(false);

  function openOnToday({ nativeEvent }) {
    if (hasOpenedOnToday.current) return;
    hasOpenedOnToday.current = true;
    scroll.current.scrollTo({ y: nativeEvent.layout.y - 12, animated: false });
  }

  function showWeek(next) {
    setMonday(next);
    scroll.current.scrollTo({ y: 0, animated: false });
  }

  return (
    <Screen eyebrow={t('fields.school')} title={t('canteen.title')}>
      <View className="gap-3 px-5 py-2">
        {read.data && <OfflineNotice />}
        <SchoolPicker schools={schools} school={school} onChange={setSchool} />
        <WeekPicker monday={monday} onChange={showWeek} />
      </View>
      <Scroll ref={scroll} onRefresh={read.reload}>
        {read.data ? (
          days.map((day) => (
            <MenuCard
              key={day.day}
              {...day}
              watched={watched}
              onLayout={day.isToday ? openOnToday : undefined}
            />
          ))
        ) : (
          <NotLoaded read={read} />
        )}
        <Row
          href="/screens/allergens"
          icon="warning-outline"
          tone="danger"
          title={t('canteen.watch')}
          detail={watched.map((allergen) => t(`canteen.allergens.${allergen}`)).join(', ')}
        />
      </Scroll>
    </Screen>
  );
}
