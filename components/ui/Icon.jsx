import Ionicons from '@expo/vector-icons/Ionicons';
import { useColours } from '../../hooks/useColours';

/** An icon only ever repeats what a text or a label says, so screen readers skip it. */
export function Icon({ name, tone = 'ink', size = 22 }) {
  return <Ionicons name={name} size={size} color={useColours()[tone]} aria-hidden />;
}
