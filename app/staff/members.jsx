import { useTranslation } from 'react-i18next';
import { AddForm } from '../../components/form/AddForm';
import { TextField } from '../../components/form/TextField';
import { MemberRow } from '../../components/staff/MemberRow';
import { DetailScreen } from '../../components/ui/Screen';
import { Text } from '../../components/ui/Text';
import { useRead } from '../../hooks/useRead';
import { memberSchema } from '../../rules/members';

const BLANK = { code: '' };

export default function StaffMembers() {
  const { t } = useTranslation();
  return (
    <DetailScreen
      eyebrow={t('staff.title')}
      title={t('staff.kinds.members.title')}
      read={useRead('/staff/members')}
    >
      {({ items }) => (
        <>
          <Text tone="muted">{t('members.hint')}</Text>
          {items.map((member) => (
            <MemberRow key={member.id} member={member} isLast={items.length === 1} />
          ))}
          <AddForm
            path="/staff/members"
            schema={memberSchema}
            blank={BLANK}
            submitLabel={t('members.add')}
          >
            <TextField
              name="code"
              label={t('account.code')}
              hint={t('members.codeHint')}
              autoCapitalize="characters"
              autoCorrect={false}
              autoComplete="off"
            />
          </AddForm>
        </>
      )}
    </DetailScreen>
  );
}
