import { useTranslation } from 'react-i18next';
import { noteSchema } from '../../rules/reports';
import { dateAndTime } from '../../utils/dates';
import { dotted } from '../../utils/dotted';
import { AddForm } from '../form/AddForm';
import { TextField } from '../form/TextField';
import { Card } from '../ui/Card';
import { DeleteButton } from '../ui/DeleteButton';
import { Section } from '../ui/Section';
import { Text } from '../ui/Text';

const BLANK = { text: '' };

export function InternalNotes({ report }) {
  const { t } = useTranslation();
  const path = `/staff/reports/${report.id}/notes`;
  return (
    <Section title={t('triage.notes')}>
      {report.notes.map(({ id, text, staffName, createdAt }) => (
        <Card key={id}>
          <Text>{text}</Text>
          <Text variant="small" tone="muted">
            {dotted(staffName, dateAndTime(createdAt))}
          </Text>
          <DeleteButton path={`${path}/${id}`} message={text} />
        </Card>
      ))}
      <AddForm path={path} schema={noteSchema} blank={BLANK} submitLabel={t('triage.addNote')}>
        <TextField name="text" label={t('triage.newNote')} hint={t('triage.noteHint')} multiline />
      </AddForm>
    </Section>
  );
}
