import { ActivityIndicator } from 'react-native';
import { useAction } from '../../hooks/useAction';
import { useColours } from '../../hooks/useColours';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const VARIANTS = {
  filled: { box: 'border-primary bg-primary', tone: 'white' },
  alert: { box: 'border-alert bg-alert', tone: 'white' },
  outline: { box: 'border-border bg-card', tone: 'ink' },
  danger: { box: 'border-border bg-card', tone: 'danger' },
  quiet: { box: 'border-transparent', tone: 'accent' },
};

export function Button({
  label,
  icon,
  variant = 'filled',
  isBusy = false,
  className = '',
  ...props
}) {
  const colours = useColours();
  const { box, tone } = VARIANTS[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      className={`max-w-full flex-row items-center justify-center gap-2 rounded-2xl border-2 px-4 py-3 ${box} ${className}`}
      {...props}
    >
      {isBusy && <ActivityIndicator color={colours[tone]} aria-hidden />}
      {icon && !isBusy && <Icon name={icon} tone={tone} size={20} />}
      <Text variant="strong" tone={tone} className="shrink text-center">
        {label}
      </Text>
    </Touchable>
  );
}

/** A button for an `action` that takes time or can fail. See `useAction`. */
export function ActionButton({ action, ...props }) {
  const [run, isBusy] = useAction(action);
  return <Button onPress={run} isBusy={isBusy} {...props} />;
}
