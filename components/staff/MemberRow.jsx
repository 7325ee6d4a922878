import { useTranslation } from 'react-i18next';
import { useContent } from '../../context/ContentContext';
import { useConfirm } from '../../context/DialogContext';
import { useApi, useSession } from '../../context/SessionContext';
import { useAction } from '../../hooks/useAction';
import { dotted } from '../../utils/dotted';
import { IconButton } from '../ui/IconButton';
import { Row } from '../ui/Row';

export function MemberRow({ member, isLast }) {
  const { t } = useTranslation();
  const api = useApi();
  const confirm = useConfirm();
  const { refresh } = useContent();
  const { user, setUser } = useSession();
  const isMe = member.id === user?.id;
  const name = member.displayName ?? t('account.noName');

  const [remove] = useAction(async () => {
    const question = t('members.removeQuestion', { returnObjects: true, name });
    if (!(await confirm({ ...question, isDangerous: true }))) return;
    await api.delete(`/staff/members/${member.id}`);
    if (isMe) setUser(await api.get('/me'));
    else await refresh('members');
  });

  return (
    <Row
      icon="person-outline"
      title={name}
      detail={dotted(member.code, isMe && t('more.you'))}
      trailing={
        !isLast && (
          <IconButton
            icon="person-remove-outline"
            tone="danger"
            label={t('forms.remove', { label: name })}
            onPress={remove}
          />
        )
      }
    />
  );
}
