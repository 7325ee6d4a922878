import { Row } from '../ui/Row';
import { Text } from '../ui/Text';

export function Figure({ value, ...row }) {
  return <Row accessible trailing={<Text variant="heading">{value}</Text>} {...row} />;
}
