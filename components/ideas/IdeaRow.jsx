import { Row } from '../ui/Row';
import { IdeaFacts, STATUS_TONES } from './IdeaFacts';

export function IdeaRow({ idea, href }) {
  return (
    <Row href={href} icon="bulb-outline" tone={STATUS_TONES[idea.status]} title={idea.title}>
      <IdeaFacts idea={idea} />
    </Row>
  );
}
