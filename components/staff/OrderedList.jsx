import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useRead } from '../../hooks/useRead';
import { Button } from '../ui/Button';
import { Row } from '../ui/Row';
import { ContentList } from './ContentList';
import { KIND_LOOKS } from './kinds';
import { Reordering } from './Reordering';

/** A content list whose order staff choose. `describe(item)` gives a row's title and detail. */
export function OrderedList({ kind, describe }) {
  const { t } = useTranslation();
  const items = useRead(`/staff/${kind}`).data?.items;
  const [isReordering, setReordering] = useState(false);

  if (isReordering) {
    return (
      <Reordering
        kind={kind}
        items={items}
        describe={describe}
        onDone={() => setReordering(false)}
      />
    );
  }
  return (
    <ContentList
      kind={kind}
      renderItem={(item, href) => <Row href={href} {...KIND_LOOKS[kind]} {...describe(item)} />}
      header={
        items?.length > 1 && (
          <Button
            variant="outline"
            icon="swap-vertical"
            label={t('staff.reorder')}
            onPress={() => setReordering(true)}
          />
        )
      }
    />
  );
}
