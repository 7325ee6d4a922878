import { router } from 'expo-router';
import { Platform, Pressable } from 'react-native';
import { feel } from '../../utils/haptics';

// iOS has no such roles, and React Native would name them in English only.
// A button that is selected says the same thing in the phone's language.
const NOT_ON_IOS = ['checkbox', 'radio', 'tab'];

function roleProps(role, isChosen) {
  if (Platform.OS === 'ios' && NOT_ON_IOS.includes(role))
    return { role: 'button', 'aria-selected': isChosen };
  return { role, [role === 'tab' ? 'aria-selected' : 'aria-checked']: isChosen };
}

/**
 * Whatever can be tapped: at least 48 points, and dimmed while pressed. With `href` it opens that
 * screen through `navigate`, which ignores the second half of a double tap.
 */
export function Touchable({
  href,
  onPress,
  role = 'button',
  isChosen,
  disabled,
  className = '',
  ...props
}) {
  function press() {
    if (isChosen !== undefined) feel.choice();
    if (href) router.navigate(href);
    else onPress();
  }

  return (
    <Pressable
      {...roleProps(role, isChosen)}
      disabled={disabled}
      onPress={press}
      className={`min-h-12 min-w-12 active:opacity-60 ${disabled ? 'opacity-50' : ''} ${className}`}
      {...props}
    />
  );
}
