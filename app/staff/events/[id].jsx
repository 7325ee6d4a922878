import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { EventDatesFields } from '../../../components/events/EventDatesFields';
import { PlaceField } from '../../../components/form/PlaceField';
import { TextField } from '../../../components/form/TextField';
import { Editor } from '../../../components/staff/Editor';
import { StatusField } from '../../../components/staff/StatusField';
import { Button } from '../../../components/ui/Button';
import { useRead } from '../../../hooks/useRead';
import { eventSchema } from '../../../rules/events';
import { valuesInUse } from '../../../utils/lists';

const BLANK = {
  title: '',
  category: '',
  allDay: false,
  startsAt: null,
  endsAt: null,
  firstDay: null,
  lastDay: null,
  placeName: '',
  lat: null,
  lng: null,
  description: '',
  status: 'published',
};

export default function EventEditor() {
  const { t } = useTranslation();
  const events = useRead('/staff/events').data?.items;
  return (
    <Editor
      kind="events"
      schema={eventSchema}
      blank={BLANK}
      renderActions={({ id }) => (
        <Button
          variant="outline"
          icon="copy-outline"
          label={t('events.duplicate')}
          onPress={() => router.replace(`/staff/events/new?copy=${id}`)}
        />
      )}
    >
      <TextField name="title" label={t('fields.title')} />
      <EventDatesFields />
      <TextField
        name="category"
        label={t('fields.category')}
        isOptional
        suggestions={valuesInUse(events, 'category')}
      />
      <TextField name="description" label={t('fields.description')} isOptional multiline />
      <TextField
        name="placeName"
        label={t('fields.placeName')}
        isOptional
        suggestions={valuesInUse(events, 'placeName')}
      />
      <PlaceField label={t('place.onTheMap')} isOptional />
      <StatusField />
    </Editor>
  );
}
