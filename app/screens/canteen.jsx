import { useTranslation } from 'react-i18next';
import { SchoolPicker } from '../../components/canteen/SchoolPicker';
import { WeekMenus } from '../../components/canteen/WeekMenus';
import { WeekPicker } from '../../components/canteen/WeekPicker';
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

  return (
    <Screen eyebrow={t('fields.school')} title={t('canteen.title')}>
      <Scroll onRefresh={read.reload}>
        {read.data && <OfflineNotice />}
        <SchoolPicker schools={schools} school={school} onChange={setSchool} />
        <WeekPicker monday={monday} onChange={setMonday} />
        {read.data ? <WeekMenus days={days} watched={watched} /> : <NotLoaded read={read} />}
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
