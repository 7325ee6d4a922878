import { Card } from '../ui/Card';
import { Heading } from '../ui/Heading';
import { Text } from '../ui/Text';
import { IdeaFacts } from './IdeaFacts';

export function IdeaCard({ idea }) {
  return (
    <Card>
      <Heading>{idea.title}</Heading>
      <Text>{idea.text}</Text>
      <IdeaFacts idea={idea} />
    </Card>
  );
}
