import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { EventRow } from '../../components/events/EventRow';
import { Chips } from '../../components/ui/Chips';
import { EmptyState } from '../../components/ui/EmptyState';
import { List } from '../../components/ui/List';
import { TabTitle } from '../../components/ui/TabTitle';
import { useEvents } from '../../hooks/useEvents';
import { monthAndYear } from '../../utils/dates';
import { firstDayOf } from '../../utils/eventDates';
import { underHeadings, valuesInUse } from '../../utils/lists';
import { plainOptions, withAll } from '../../utils/options';

export default function Agenda() {
  const { t } = useTranslation();
  const { read, events } = useEvents();
  const [chosen, setChosen] = useState(null);

  const categories = valuesInUse(events, 'category');
  const category = categories.includes(chosen) ? chosen : null;
  const shown = events.filter((event) => !category || event.category === category);

  return (
    <List
      read={read}
      items={underHeadings(shown, (event) => monthAndYear(firstDayOf(event)))}
      renderItem={(event) => <EventRow event={event} />}
      title={<TabTitle {...t('events.tab', { returnObjects: true })} />}
      header={
        categories.length > 0 && (
          <Chips
            label={t('fields.category')}
            options={withAll(plainOptions(categories))}
            value={category}
            onChange={setChosen}
          />
        )
      }
      empty={
        <EmptyState
          icon="calendar-outline"
          title={t('events.empty')}
          hint={t('events.emptyHint')}
        />
      }
    />
  );
}
