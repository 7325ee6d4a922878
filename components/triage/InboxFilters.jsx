import { useTranslation } from 'react-i18next';
import { REPORT_CATEGORIES, REPORT_STATUSES } from '../../rules/reports';
import { dotted } from '../../utils/dotted';
import { translatedOptions, withAll } from '../../utils/options';
import { Chips } from '../ui/Chips';
import { Fold } from '../ui/Fold';
import { Section } from '../ui/Section';

export function InboxFilters({ filters, onChange }) {
  const { t } = useTranslation();
  const choices = {
    status: withAll([
      { value: 'open', label: t('triage.open') },
      ...translatedOptions(REPORT_STATUSES, 'reports.statuses'),
    ]),
    category: withAll(translatedOptions(REPORT_CATEGORIES, 'reports.categories')),
  };
  const labelOf = (name) => choices[name].find(({ value }) => value === filters[name]).label;

  return (
    <Fold
      icon="filter"
      title={t('triage.filters')}
      detail={dotted(labelOf('status'), filters.category && labelOf('category'))}
    >
      {Object.entries(choices).map(([name, options]) => (
        <Section key={name} title={t(`fields.${name}`)}>
          <Chips
            label={t(`fields.${name}`)}
            options={options}
            value={filters[name]}
            onChange={(value) => onChange({ ...filters, [name]: value })}
          />
        </Section>
      ))}
    </Fold>
  );
}
