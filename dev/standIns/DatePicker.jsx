import { format, isValid, parse } from 'date-fns';
import { useColours } from './useColours';

const PATTERNS = { date: 'yyyy-MM-dd', time: 'HH:mm' };

/** Inline, as on iOS. Picking a date keeps the time, and picking a time keeps the date. */
export function DatePicker({ mode, value, label, onChange, onClose }) {
  const colours = useColours();
  const parts = { date: format(value, PATTERNS.date), time: format(value, PATTERNS.time) };

  function change(event) {
    const { date, time } = { ...parts, [mode]: event.target.value };
    const picked = parse(`${date} ${time}`, `${PATTERNS.date} ${PATTERNS.time}`, value);
    if (isValid(picked)) onChange(picked);
  }

  return (
    <input
      type={mode}
      aria-label={label}
      defaultValue={parts[mode]}
      autoFocus
      onChange={change}
      onKeyDown={(event) => event.key === 'Enter' && onClose()}
      style={{
        minHeight: 48,
        padding: '0 16px',
        border: `2px solid ${colours.outline}`,
        borderRadius: 16,
        background: colours.card,
        color: colours.ink,
        colorScheme: 'light dark',
        font: '16px SpaceGrotesk-Regular, sans-serif',
      }}
    />
  );
}
