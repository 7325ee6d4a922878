import { useTranslation } from 'react-i18next';
import { useOutbox } from '../../context/OutboxContext';
import { errorMessage } from '../../utils/messages';
import { ActionButton, Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { ConfirmButton } from '../ui/ConfirmButton';
import { Notice } from '../ui/Notice';
import { Tag } from '../ui/Tag';
import { Text } from '../ui/Text';
import { UploadProgress } from '../ui/UploadProgress';
import { Wrap } from '../ui/Wrap';

function UnsentCard({ item }) {
  const { t } = useTranslation();
  const { sendNow, discard } = useOutbox();
  const { draftId, kind, values, state, reason, progress } = item;
  const isRefused = state === 'refused';

  return (
    <Card>
      {isRefused ? (
        <Tag tone="danger" icon="alert-circle-outline" label={t('outbox.notSent')} />
      ) : (
        <Tag tone="warning" icon="time-outline" label={t('outbox.waiting')} />
      )}
      <Text variant="strong">
        {kind === 'ideas' ? values.title : t(`reports.categories.${values.category}`)}
      </Text>
      <Text numberOfLines={3}>{kind === 'ideas' ? values.text : values.description}</Text>
      <Text tone={isRefused ? 'danger' : 'muted'}>
        {isRefused ? errorMessage(reason) : t(`outbox.why.${state}`)}
      </Text>
      <UploadProgress progress={progress} />
      {progress === null && (
        <Wrap>
          {state === 'waiting' && (
            <ActionButton className="grow" label={t('outbox.tryNow')} action={sendNow} />
          )}
          <Button
            variant="outline"
            className="grow"
            label={t('common.edit')}
            href={`/outbox/${draftId}`}
          />
          <ConfirmButton
            className="grow"
            label={t('outbox.discard')}
            question={t('outbox.discardQuestion', { returnObjects: true })}
            action={() => discard(item)}
          />
        </Wrap>
      )}
    </Card>
  );
}

/** What is still on this phone: of one `kind`, or of both. */
export function UnsentItems({ kind }) {
  const { t } = useTranslation();
  const { items, unreadableCount } = useOutbox();
  return (
    <>
      {unreadableCount > 0 && <Notice kind="warning" message={t('outbox.unreadable')} />}
      {items
        .filter((item) => !kind || item.kind === kind)
        .map((item) => (
          <UnsentCard key={item.draftId} item={item} />
        ))}
    </>
  );
}
