import { TextInput } from 'react-native';
import { useColours } from '../../hooks/useColours';

export function Input({ label, hasProblem, multiline, className = '', ...props }) {
  const colours = useColours();
  const border = hasProblem ? 'border-danger' : 'border-outline';
  return (
    <TextInput
      aria-label={label}
      multiline={multiline}
      textAlignVertical={multiline ? 'top' : 'center'}
      maxFontSizeMultiplier={2}
      placeholderTextColor={colours.muted}
      className={`min-w-0 rounded-2xl border-2 bg-card px-4 py-3 font-regular text-[16px] text-ink focus:border-accent ${multiline ? 'min-h-28' : 'min-h-12'} ${border} ${className}`}
      {...props}
    />
  );
}
