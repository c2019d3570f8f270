import { classes } from '../../utils/classes';

// The same faces that react-native-web gives every other text.
const SYSTEM_FONT = {
  fontFamily: '-apple-system, "Segoe UI", Roboto, Helvetica, Arial, sans-serif',
};

export function PickerInput({ mode, label, value, onChange, min, max, invalid, className }) {
  return (
    <input
      type={mode}
      aria-label={label}
      aria-invalid={invalid}
      className={classes('box-border w-full min-w-0 text-strong text-ink', className)}
      style={SYSTEM_FONT}
      value={value ?? ''}
      min={min}
      max={max}
      onChange={({ target }) => onChange(target.value || null)}
    />
  );
}
