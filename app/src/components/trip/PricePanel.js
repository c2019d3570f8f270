import { View } from 'react-native';
import { Gradient } from '../ui/Gradient';
import { Text } from '../ui/Text';

/** The gold wash around a price. Without `amount` its children bring their own. */
export function PricePanel({ label, amount, note, children }) {
  return (
    <View className="overflow-hidden rounded-card border border-accent-tint">
      <Gradient name="wash" />
      <View className="items-center gap-1 p-4">
        <Text variant="label" className="text-center">
          {label}
        </Text>
        {Boolean(amount) && (
          <Text variant="amount" tone="accent" className="text-center">
            {amount}
          </Text>
        )}
        {children}
        {Boolean(note) && (
          <Text variant="small" className="text-center">
            {note}
          </Text>
        )}
      </View>
    </View>
  );
}
