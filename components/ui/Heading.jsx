import { Text } from './Text';

/** The title of the one item that a screen is about. */
export function Heading({ children }) {
  return (
    <Text role="heading" aria-level={2} variant="headline">
      {children}
    </Text>
  );
}
