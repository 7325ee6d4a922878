import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useReadOnce } from '../../hooks/useRead';
import { useSaveNew } from '../../hooks/useSaveNew';
import { useSaveVersion } from '../../hooks/useSaveVersion';
import { withQuery } from '../../utils/paths';
import { EditForm } from '../form/EditForm';
import { DeleteButton } from '../ui/DeleteButton';
import { NotLoaded } from '../ui/Loaded';
import { Screen } from '../ui/Screen';
import { Scroll } from '../ui/Scroll';

const fieldsOf = (item, blank) =>
  Object.fromEntries(Object.entries(blank).map(([name, empty]) => [name, item[name] ?? empty]));

/**
 * The screen that creates, edits and deletes one item of a `kind`. The route's `id` is the item's,
 * or `new`, which may `copy` another. Its children are the fields; `blank` names them all.
 *
 * - `toValues(item)` gives the fields whose form differs from the API's.
 * - `confirmNew(values)` can hold back a new item by giving false.
 * - `renderActions(item, close)` draws more buttons for a stored item.
 */
export function Editor({
  kind,
  schema,
  blank,
  toValues,
  confirmNew,
  createLabel,
  createdMessage,
  renderActions,
  children,
}) {
  const { t } = useTranslation();
  const saveNew = useSaveNew(`/staff/${kind}`);
  const { id, ...query } = useLocalSearchParams();
  const isNew = id === 'new';
  const path = `/staff/${kind}/${id}`;
  const sourceId = isNew ? query.copy : id;
  const source = useReadOnce(sourceId ? `/staff/${kind}/${sourceId}` : null);
  const saveVersion = useSaveVersion(path);

  async function create(values, form, draft) {
    if (confirmNew && !(await confirmNew(values))) return false;
    const { status } = await saveNew(values, draft);
    return { savedMessage: createdMessage?.({ isRepeat: status === 200 }) };
  }

  const item = source.data;
  const draftName = withQuery(path, query);
  const actions = (close) => (
    <>
      {renderActions?.(item, close)}
      <DeleteButton
        path={path}
        message={t([`staff.kinds.${kind}.deleteWarning`, 'staff.deleteWarning'])}
        onDeleted={close}
      />
    </>
  );

  return (
    <Screen
      eyebrow={t(`staff.kinds.${kind}.title`)}
      title={isNew ? t(`staff.kinds.${kind}.add`) : t('common.edit')}
    >
      <Scroll key={draftName}>
        {sourceId && !item ? (
          <NotLoaded read={source} />
        ) : (
          <EditForm
            path={path}
            draftName={draftName}
            schema={schema}
            values={
              item
                ? { ...fieldsOf(item, blank), ...toValues?.(item), version: item.version }
                : blank
            }
            save={isNew ? create : saveVersion}
            submitLabel={isNew ? createLabel : undefined}
            renderActions={isNew ? undefined : actions}
          >
            {children}
          </EditForm>
        )}
      </Scroll>
    </Screen>
  );
}
