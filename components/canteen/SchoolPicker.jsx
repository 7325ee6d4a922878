import { useTranslation } from 'react-i18next';
import { plainOptions } from '../../utils/options';
import { Chips } from '../ui/Chips';

export function SchoolPicker({ schools, school, onChange }) {
  const { t } = useTranslation();
  if (schools.length < 2) return null;
  return (
    <Chips
      label={t('fields.school')}
      options={plainOptions(schools)}
      value={school}
      onChange={onChange}
    />
  );
}
