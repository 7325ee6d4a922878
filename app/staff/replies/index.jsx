import { ContentList } from '../../../components/staff/ContentList';
import { Row } from '../../../components/ui/Row';

export default function SavedReplies() {
  return (
    <ContentList kind="replies" renderItem={({ text }, href) => <Row href={href} title={text} />} />
  );
}
