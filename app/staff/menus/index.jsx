import { useTranslation } from 'react-i18next';
import { CopyWeek } from '../../../components/canteen/CopyWeek';
import { MenuCard } from '../../../components/canteen/MenuCard';
import { SchoolPicker } from '../../../components/canteen/SchoolPicker';
import { WeekPicker } from '../../../components/canteen/WeekPicker';
import { AddButtons } from '../../../components/staff/ContentList';
import { StaffScreen } from '../../../components/staff/StaffScreen';
import { Loaded } from '../../../components/ui/Loaded';
import { Scroll } from '../../../components/ui/Scroll';
import { Text } from '../../../components/ui/Text';
import { useMenuWeek } from '../../../hooks/useMenuWeek';
import { withQuery } from '../../../utils/paths';

const weekPath = (week) => withQuery('/staff/menus', { week });

export default function StaffMenus() {
  const { t } = useTranslation();
  const { read, monday, setMonday, schools, school, setSchool, days } = useMenuWeek(weekPath);

  const editorOf = ({ day, menu }) =>
    menu ? `/staff/menus/${menu.id}` : withQuery('/staff/menus/new', { school, date: day });

  function show(week, ofSchool) {
    setMonday(week);
    setSchool(ofSchool);
  }

  return (
    <StaffScreen kind="menus">
      <Scroll onRefresh={read.reload}>
        <AddButtons kind="menus" />
        <SchoolPicker schools={schools} school={school} onChange={setSchool} />
        <WeekPicker monday={monday} onChange={setMonday} />
        {days.some((day) => day.menu) && (
          <CopyWeek
            key={monday + school}
            monday={monday}
            school={school}
            schools={schools}
            onCopied={show}
          />
        )}
        <Text tone="muted">{t('canteen.tapADay')}</Text>
        <Loaded read={read}>
          {() => days.map((day) => <MenuCard key={day.day} {...day} href={editorOf(day)} />)}
        </Loaded>
      </Scroll>
    </StaffScreen>
  );
}
