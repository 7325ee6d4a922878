import { Icon } from './Icon';
import { Touchable } from './Touchable';

export function IconButton({ icon, label, tone, ...props }) {
  return (
    <Touchable
      aria-label={label}
      className="h-12 w-12 items-center justify-center rounded-2xl border-2 border-border bg-card"
      {...props}
    >
      <Icon name={icon} tone={tone} />
    </Touchable>
  );
}
