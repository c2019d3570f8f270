import { View } from 'react-native';

/** `value` runs from 0 to 1. */
export function ProgressBar({ label, value }) {
  const percent = Math.round(Math.min(1, value) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      className="h-1.5 overflow-hidden rounded-full bg-control"
    >
      <View className="h-full rounded-full bg-accent" style={{ width: `${percent}%` }} />
    </View>
  );
}
