import { useTranslation } from 'react-i18next';
import { usePush } from '../../context/PushContext';
import { ActionButton, Button } from '../ui/Button';
import { Notice } from '../ui/Notice';
import { Wrap } from '../ui/Wrap';

/** The phone asks for permission only once, so the reason comes first. */
export function PushInvitation({ onLater }) {
  const { t } = useTranslation();
  const { permission, askPermission } = usePush();
  if (permission !== 'undetermined') return null;
  return (
    <Notice icon="notifications-outline" message={t('alerts.invitation')}>
      <Wrap>
        <ActionButton className="grow" label={t('alerts.turnOn')} action={askPermission} />
        {onLater && (
          <Button variant="quiet" className="grow" label={t('alerts.later')} onPress={onLater} />
        )}
      </Wrap>
    </Notice>
  );
}
