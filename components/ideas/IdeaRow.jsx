import { useTranslation } from 'react-i18next';
import { dateOf } from '../../utils/dates';
import { dotted } from '../../utils/lists';
import { Card } from '../ui/Card';
import { Row } from '../ui/Row';
import { Heading } from '../ui/Section';
import { Tag } from '../ui/Tag';
import { Text } from '../ui/Text';

const STATUS_TONES = {
  submitted: 'warning',
  under_review: 'accent',
  accepted: 'success',
  declined: 'muted',
};

function IdeaFacts({ idea: { theme, createdAt, status } }) {
  const { t } = useTranslation();
  return (
    <>
      <Text variant="small" tone="muted" className="mb-1">
        {dotted(t(`ideas.themes.${theme}`), dateOf(createdAt))}
      </Text>
      <Tag tone={STATUS_TONES[status]} label={t(`ideas.statuses.${status}`)} />
    </>
  );
}

export function IdeaRow({ idea, href }) {
  return (
    <Row href={href} icon="bulb-outline" tone={STATUS_TONES[idea.status]} title={idea.title}>
      <IdeaFacts idea={idea} />
    </Row>
  );
}

export function IdeaCard({ idea }) {
  return (
    <Card>
      <Heading>{idea.title}</Heading>
      <Text>{idea.text}</Text>
      <IdeaFacts idea={idea} />
    </Card>
  );
}
