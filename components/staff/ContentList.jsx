import { useTranslation } from 'react-i18next';
import { useRead } from '../../hooks/useRead';
import { IMPORT_KINDS } from '../../rules/imports';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { List } from '../ui/List';
import { Wrap } from '../ui/Wrap';
import { KIND_LOOKS } from './kinds';
import { StaffScreen } from './StaffScreen';

export function AddButtons({ kind }) {
  const { t } = useTranslation();
  return (
    <Wrap>
      <Button
        className="grow"
        icon="add"
        label={t(`staff.kinds.${kind}.add`)}
        href={`/staff/${kind}/new`}
      />
      {IMPORT_KINDS.includes(kind) && (
        <Button
          variant="outline"
          className="grow"
          icon="document-outline"
          label={t('imports.title')}
          href={`/staff/import/${kind}`}
        />
      )}
    </Wrap>
  );
}

/** Staff's list of one `kind` of content. `renderItem(item, href)` gets the way to its editor. */
export function ContentList({ kind, items, renderItem, header, empty }) {
  const { t } = useTranslation();
  return (
    <StaffScreen kind={kind}>
      <List
        read={useRead(`/staff/${kind}`)}
        items={items}
        renderItem={(item) => renderItem(item, `/staff/${kind}/${item.id}`)}
        header={
          <>
            <AddButtons kind={kind} />
            {header}
          </>
        }
        empty={
          empty ?? (
            <EmptyState
              icon={KIND_LOOKS[kind].icon}
              title={t('staff.empty')}
              hint={t('staff.emptyHint')}
            />
          )
        }
      />
    </StaffScreen>
  );
}
