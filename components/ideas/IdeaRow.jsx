import { useTranslation } from 'react-i18next';
import { Row } from '../ui/Row';
import { Text } from '../ui/Text';
import { IdeaFacts, STATUS_TONES } from './IdeaFacts';

export function IdeaRow({ idea, href }) {
  const { t } = useTranslation();
  return (
    <Row href={href} icon="bulb-outline" tone={STATUS_TONES[idea.status]} title={idea.title}>
      <IdeaFacts idea={idea} />
      {idea.staffReply && (
        <Text variant="label" tone="accent" className="mt-1">
          {t('ideas.answered')}
        </Text>
      )}
    </Row>
  );
}
