import { classes } from '../utils/classes';

export function PickerInput({ mode, label, value, onChange, min, max, invalid, className }) {
  return (
    <input
      type={mode}
      aria-label={label}
      aria-invalid={invalid}
      className={classes('box-border w-full min-w-0 font-sans text-strong text-ink', className)}
      value={value ?? ''}
      min={min}
      max={max}
      onChange={({ target }) => onChange(target.value || null)}
    />
  );
}
