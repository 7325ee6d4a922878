import { useTranslation } from 'react-i18next';
import { useCollections } from '../../hooks/useCollections';
import { useEvents } from '../../hooks/useEvents';
import { useMenuWeek } from '../../hooks/useMenuWeek';
import { DIRECTORY_TYPES } from '../../rules/directory';
import { IMPORT_FIELDS } from '../../rules/imports';
import { valuesInUse } from '../../utils/lists';
import { translatedOptions } from '../../utils/options';
import { menusPath } from '../../utils/paths';
import { ChoiceField } from '../form/ChoiceField';
import { TextField } from '../form/TextField';
import { ColumnsField } from './ColumnsField';

/** What the clerk can tell the importer that the file does not. */
export function ImportChoices({ kind, preview }) {
  const { t } = useTranslation();
  const { schools } = useMenuWeek(menusPath);
  const { events } = useEvents();
  const { areas } = useCollections();
  const hint = t('imports.fallbackHint');
  return (
    <>
      {kind === 'menus' && (
        <TextField
          name="school"
          label={t('fields.school')}
          hint={hint}
          isOptional={Boolean(preview.columns.school)}
          suggestions={schools}
        />
      )}
      {kind === 'directory' && (
        <ChoiceField
          name="type"
          label={t('fields.type')}
          hint={hint}
          options={translatedOptions(DIRECTORY_TYPES, 'directory.types')}
        />
      )}
      {kind === 'events' && (
        <TextField
          name="category"
          label={t('fields.category')}
          hint={hint}
          isOptional
          suggestions={valuesInUse(events, 'category')}
        />
      )}
      {kind === 'collections' && (
        <TextField
          name="area"
          label={t('fields.area')}
          hint={t('collections.areaHint')}
          isOptional
          suggestions={areas}
        />
      )}
      {IMPORT_FIELDS[kind] && <ColumnsField fields={IMPORT_FIELDS[kind]} preview={preview} />}
    </>
  );
}
