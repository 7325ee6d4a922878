import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { BodyText } from '../../components/contact/BodyText';
import { ContactRows } from '../../components/contact/ContactRows';
import { Heading } from '../../components/ui/Heading';
import { DetailScreen } from '../../components/ui/Screen';
import { SmallMap } from '../../components/ui/SmallMap';
import { Tag } from '../../components/ui/Tag';
import { useListedItem } from '../../hooks/useRead';
import { village } from '../../rules/village';

export default function DirectoryEntry() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams();
  return (
    <DetailScreen
      eyebrow={village.name}
      title={t('tabs.directory')}
      read={useListedItem('/directory', id)}
    >
      {(entry) => (
        <>
          <Tag label={entry.category ?? t(`directory.types.${entry.type}`)} />
          <Heading>{entry.name}</Heading>
          {entry.description && <BodyText>{entry.description}</BodyText>}
          <ContactRows {...entry} />
          {entry.lat !== null && (
            <SmallMap place={entry} label={t('place.mapOf', { name: entry.name })} />
          )}
        </>
      )}
    </DetailScreen>
  );
}
