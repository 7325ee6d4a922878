import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useContent } from '../../context/ContentContext';
import { useApi } from '../../context/SessionContext';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { swapped } from '../../utils/lists';
import { showSuccess } from '../../utils/toast';
import { ActionButton, Button } from '../ui/Button';
import { IconButton } from '../ui/IconButton';
import { List } from '../ui/List';
import { Row } from '../ui/Row';
import { StaffScreen } from './StaffScreen';

// An order is not kept on the phone: by the next visit the list may hold other items.
const NO_DRAFT = { forget() {} };

/** Moves `items` with arrows, which one thumb or a screen reader can use. */
export function Reordering({ kind, items, describe, onDone }) {
  const { t } = useTranslation();
  const api = useApi();
  const { refresh } = useContent();
  const form = useForm({ defaultValues: { items } });
  const { value: arranged, onChange } = useController({
    name: 'items',
    control: form.control,
  }).field;
  useLeaveGuard({ form, draft: NO_DRAFT });

  async function save() {
    await api.put(`/staff/${kind}/order`, { ids: arranged.map((item) => item.id) });
    await refresh(kind);
    showSuccess(t('common.saved'));
    onDone();
  }

  function renderItem(item, index) {
    const { title: label, detail } = describe(item);
    const moveTo = (other) => onChange(swapped(arranged, index, other));
    const arrows = (
      <>
        <IconButton
          icon="arrow-up"
          label={t('forms.moveUp', { label })}
          disabled={index === 0}
          onPress={() => moveTo(index - 1)}
        />
        <IconButton
          icon="arrow-down"
          label={t('forms.moveDown', { label })}
          disabled={index === arranged.length - 1}
          onPress={() => moveTo(index + 1)}
        />
      </>
    );
    return <Row title={label} detail={detail} trailing={arrows} />;
  }

  return (
    <StaffScreen kind={kind}>
      <List
        items={arranged}
        renderItem={renderItem}
        header={
          <>
            <ActionButton icon="checkmark" label={t('staff.saveOrder')} action={save} />
            <Button variant="outline" label={t('common.cancel')} onPress={onDone} />
          </>
        }
      />
    </StaffScreen>
  );
}
