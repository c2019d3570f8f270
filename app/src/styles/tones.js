// Tailwind only builds the class names that it finds written out in full.

export const TEXT_TONES = {
  ink: 'text-ink',
  muted: 'text-muted',
  hint: 'text-hint',
  accent: 'text-accent',
  onAccent: 'text-on-accent',
  success: 'text-success',
  info: 'text-info',
  danger: 'text-danger',
};

export const TINTS = {
  muted: 'bg-muted-tint',
  accent: 'bg-accent-tint',
  success: 'bg-success-tint',
  info: 'bg-info-tint',
  danger: 'bg-danger-tint',
};
