import { View } from 'react-native';
import { Touchable } from './Touchable';

/** With `href`, the whole card opens that screen. `cover` is drawn edge to edge above the rest. */
export function Card({ href, cover, isHighlighted, children, ...props }) {
  const Box = href ? Touchable : View;
  const border = isHighlighted ? 'border-accent' : 'border-border';
  return (
    <Box
      href={href}
      className={`overflow-hidden rounded-card border-2 bg-card ${border}`}
      {...props}
    >
      {cover}
      <View className="gap-2 p-5">{children}</View>
    </Box>
  );
}
