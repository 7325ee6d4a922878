import { useTranslation } from 'react-i18next';
import { CalledOff } from '../../components/collections/CalledOff';
import { CollectionDayRow } from '../../components/collections/CollectionDayRow';
import { ReminderSwitch } from '../../components/collections/ReminderSwitch';
import { Chips } from '../../components/ui/Chips';
import { EmptyState } from '../../components/ui/EmptyState';
import { List } from '../../components/ui/List';
import { Screen } from '../../components/ui/Screen';
import { useCollections } from '../../hooks/useCollections';
import { useToday } from '../../hooks/useNow';
import { plainOptions, withAll } from '../../utils/options';

export default function Collections() {
  const { t } = useTranslation();
  const { read, days, areas, area, setArea, isReminded, setReminded } = useCollections();
  const today = useToday();
  return (
    <Screen eyebrow={t('more.dailyLife')} title={t('collections.title')}>
      <List
        read={read}
        items={days}
        renderItem={(day) => <CollectionDayRow day={day} area={area} today={today} />}
        header={
          <>
            {areas.length > 1 && (
              <Chips
                label={t('collections.myArea')}
                options={withAll(plainOptions(areas))}
                value={area}
                onChange={setArea}
              />
            )}
            <CalledOff daysAhead={14} />
            <ReminderSwitch value={isReminded} onChange={setReminded} />
          </>
        }
        empty={
          <EmptyState
            icon="trash-outline"
            title={t('collections.empty')}
            hint={t('info.emptyHint')}
          />
        }
      />
    </Screen>
  );
}
