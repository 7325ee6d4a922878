import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { BodyText } from '../../../components/contact/BodyText';
import { Attachments } from '../../../components/files/Attachments';
import { DocumentChecklist } from '../../../components/info/DocumentChecklist';
import { Steps } from '../../../components/info/Steps';
import { Button } from '../../../components/ui/Button';
import { Heading } from '../../../components/ui/Heading';
import { DetailScreen } from '../../../components/ui/Screen';
import { Tag } from '../../../components/ui/Tag';
import { useListedItem } from '../../../hooks/useRead';

export default function InfoPage() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams();
  const read = useListedItem('/info', id);
  return (
    <DetailScreen
      eyebrow={t('more.dailyLife')}
      title={t(`info.kinds.${read.data?.kind ?? 'practical'}`)}
      read={read}
    >
      {(page) => (
        <>
          <Tag label={page.theme} />
          <Heading>{page.title}</Heading>
          <BodyText>{page.body}</BodyText>
          <Steps steps={page.steps} />
          <DocumentChecklist page={page} />
          <Attachments attachments={page.attachments} />
          {page.formUrl && (
            <Button icon="open-outline" label={t('info.openForm')} href={`/info/${id}/form`} />
          )}
        </>
      )}
    </DetailScreen>
  );
}
