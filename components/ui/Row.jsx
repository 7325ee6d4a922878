import { View } from 'react-native';
import { useLargeText } from '../../hooks/useLargeText';
import { Icon } from './Icon';
import { IconTile } from './IconTile';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** A line of a list or menu. It can be tapped when it has `href` or `onPress`. */
export function Row({ icon, tone, leading, title, detail, trailing, children, ...props }) {
  const isTextLarge = useLargeText();
  const Box = props.href || props.onPress ? Touchable : View;
  return (
    <Box
      className="flex-row items-center gap-3 rounded-2xl border-2 border-border bg-card px-3.5 py-3"
      {...props}
    >
      {icon && !isTextLarge && <IconTile icon={icon} tone={tone} />}
      {!isTextLarge && leading}
      <View className="flex-1 gap-0.5">
        {isTextLarge && leading && <View className="mb-1 self-start">{leading}</View>}
        <Text variant="strong">{title}</Text>
        {Boolean(detail) && (
          <Text variant="small" tone="muted">
            {detail}
          </Text>
        )}
        {children}
      </View>
      {trailing ?? (props.href && <Icon name="chevron-forward" tone="muted" size={18} />)}
    </Box>
  );
}
