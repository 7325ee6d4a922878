import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useContent } from '../../context/ContentContext';
import { useApi } from '../../context/SessionContext';
import { addDays } from '../../rules/days';
import { dotted } from '../../utils/dotted';
import { showSuccess } from '../../utils/toast';
import { ActionButton, Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Text } from '../ui/Text';
import { SchoolPicker } from './SchoolPicker';
import { WeekPicker } from './WeekPicker';

/** Copies a school's week onto another week, or to another school. */
export function CopyWeek({ monday, school, schools, onCopied }) {
  const { t } = useTranslation();
  const api = useApi();
  const { refresh } = useContent();
  const [isOpen, setOpen] = useState(false);
  const [toWeek, setToWeek] = useState(addDays(monday, 7));
  const [toSchool, setToSchool] = useState(school);

  async function copy() {
    const { copied, skipped } = await api.post('/staff/menus/copy', {
      school,
      fromWeek: monday,
      toWeek,
      toSchool,
    });
    await refresh('menus');
    showSuccess(
      dotted(
        t('canteen.copied', { count: copied }),
        skipped > 0 && t('canteen.keptAsIs', { count: skipped }),
      ),
    );
    onCopied(toWeek, toSchool);
  }

  if (!isOpen)
    return (
      <Button
        variant="outline"
        icon="copy-outline"
        label={t('canteen.copyWeek')}
        onPress={() => setOpen(true)}
      />
    );
  return (
    <Card isHighlighted>
      <Text variant="strong">{t('canteen.copyTo')}</Text>
      <SchoolPicker schools={schools} school={toSchool} onChange={setToSchool} />
      <WeekPicker monday={toWeek} onChange={setToWeek} />
      <ActionButton label={t('canteen.copy')} action={copy} />
      <Button variant="quiet" label={t('common.cancel')} onPress={() => setOpen(false)} />
    </Card>
  );
}
