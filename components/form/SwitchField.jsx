import { useController } from 'react-hook-form';
import { SwitchRow } from '../ui/SwitchRow';

export function SwitchField({ name, label, hint }) {
  const { field } = useController({ name });
  return <SwitchRow title={label} detail={hint} value={field.value} onChange={field.onChange} />;
}
