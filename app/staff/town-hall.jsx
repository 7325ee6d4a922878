import { useTranslation } from 'react-i18next';
import { EditForm } from '../../components/form/EditForm';
import { TextField } from '../../components/form/TextField';
import { StaffScreen } from '../../components/staff/StaffScreen';
import { Loaded } from '../../components/ui/Loaded';
import { Scroll } from '../../components/ui/Scroll';
import { useReadOnce } from '../../hooks/useRead';
import { useSaveVersion } from '../../hooks/useSaveVersion';
import { townHallSchema } from '../../rules/townHall';

const PATH = '/staff/town-hall';

export default function TownHallEditor() {
  const { t } = useTranslation();
  const read = useReadOnce(PATH);
  const save = useSaveVersion(PATH);
  return (
    <StaffScreen kind="town-hall">
      <Scroll>
        <Loaded read={read}>
          {(card) => (
            <EditForm path={PATH} schema={townHallSchema} values={card} save={save}>
              <TextField name="phone" label={t('fields.phone')} isOptional keyboard="phone" />
              <TextField name="email" label={t('fields.email')} isOptional keyboard="email" />
              <TextField name="address" label={t('fields.address')} isOptional multiline />
              <TextField name="hours" label={t('fields.hours')} isOptional multiline />
            </EditForm>
          )}
        </Loaded>
      </Scroll>
    </StaffScreen>
  );
}
