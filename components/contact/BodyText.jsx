import { useServices } from '../../context/ServicesContext';
import { useAction } from '../../hooks/useAction';
import { useCall } from '../../hooks/useCall';
import { linkify } from '../../utils/linkify';
import { Text } from '../ui/Text';

const onOneLine = (number) => number.replaceAll(' ', '\u00a0');

/** A text that someone wrote, in which phone numbers and links can be tapped. */
export function BodyText({ children, className }) {
  const call = useCall();
  const [open] = useAction(useServices().links.open);

  return (
    <Text className={className}>
      {linkify(children).map(({ text, url, phone }, index) =>
        url || phone ? (
          <Text
            key={index}
            role="link"
            variant="strong"
            tone="accent"
            className="underline"
            onPress={() => (url ? open(url) : call(phone))}
          >
            {phone ? onOneLine(text) : text}
          </Text>
        ) : (
          text
        ),
      )}
    </Text>
  );
}
