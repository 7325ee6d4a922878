import { useTranslation } from 'react-i18next';
import { usePreference } from '../../hooks/usePreference';
import { dotted } from '../../utils/dotted';
import { toggled } from '../../utils/lists';
import { CheckRow } from '../ui/CheckRow';
import { Section } from '../ui/Section';

/** Ticks go by a document's name, so that an edited list never shows the wrong one as ready. */
export function DocumentChecklist({ page: { id, documents } }) {
  const { t } = useTranslation();
  const [ticked, setTicked] = usePreference(`documents/${id}`, []);
  if (documents.length === 0) return null;

  const readyCount = documents.filter((name) => ticked.includes(name)).length;
  return (
    <Section
      title={dotted(
        t('info.documents'),
        t('common.outOf', { part: readyCount, total: documents.length }),
      )}
    >
      {documents.map((name, index) => (
        <CheckRow
          key={index}
          label={name}
          isChecked={ticked.includes(name)}
          onPress={() => setTicked(toggled(ticked, name))}
        />
      ))}
    </Section>
  );
}
