import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useContent } from '../../context/ContentContext';
import { useApi } from '../../context/SessionContext';
import { useRead } from '../../hooks/useRead';
import { swapped } from '../../utils/lists';
import { showSuccess } from '../../utils/toast';
import { ActionButton, Button } from '../ui/Button';
import { IconButton } from '../ui/IconButton';
import { Row } from '../ui/Row';
import { ContentList } from './ContentList';
import { KIND_LOOKS } from './kinds';

/** A content list whose order staff choose, with arrows that one thumb or a screen reader can use. */
export function OrderedList({ kind, describe }) {
  const { t } = useTranslation();
  const api = useApi();
  const { refresh } = useContent();
  const stored = useRead(`/staff/${kind}`).data?.items;
  const [arranged, setArranged] = useState(null);

  async function saveOrder() {
    await api.put(`/staff/${kind}/order`, { ids: arranged.map((item) => item.id) });
    await refresh(kind);
    setArranged(null);
    showSuccess(t('common.saved'));
  }

  function renderMovable(item) {
    const index = arranged.indexOf(item);
    const { title: label, detail } = describe(item);
    const moveTo = (other) => setArranged(swapped(arranged, index, other));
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

  if (arranged) {
    return (
      <ContentList
        kind={kind}
        items={arranged}
        renderItem={renderMovable}
        header={<ActionButton icon="checkmark" label={t('staff.saveOrder')} action={saveOrder} />}
      />
    );
  }
  return (
    <ContentList
      kind={kind}
      renderItem={(item, href) => <Row href={href} {...KIND_LOOKS[kind]} {...describe(item)} />}
      header={
        stored?.length > 1 && (
          <Button
            variant="outline"
            icon="swap-vertical"
            label={t('staff.reorder')}
            onPress={() => setArranged(stored)}
          />
        )
      }
    />
  );
}
