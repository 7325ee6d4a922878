import { router } from 'expo-router';
import { Pressable } from 'react-native';

/**
 * Whatever can be tapped: at least 48 points, and dimmed while pressed. With `href` it opens that
 * screen through `navigate`, which ignores the second half of a double tap.
 */
export function Touchable({ href, onPress, role = 'button', disabled, className = '', ...props }) {
  return (
    <Pressable
      role={role}
      disabled={disabled}
      onPress={() => (href ? router.navigate(href) : onPress())}
      className={`min-h-12 min-w-12 active:opacity-60 ${disabled ? 'opacity-50' : ''} ${className}`}
      {...props}
    />
  );
}
