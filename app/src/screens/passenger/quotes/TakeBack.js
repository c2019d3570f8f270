import { t } from '@lingui/core/macro';
import { MINUTE } from '@private-driver/core/time';
import { formatMinutes } from '@private-driver/core/words/time';
import { View } from 'react-native';
import { Button } from '../../../components/ui/Button';
import { Text } from '../../../components/ui/Text';
import { useNow } from '../../../hooks/useNow';

export function TakeBackButton({ quote, onAsk }) {
  const { displayName } = quote.driver;
  return (
    <Button
      compact
      tight
      variant="quiet"
      label={t`Take back`}
      aria-label={t`Take back from ${displayName}`}
      onPress={() => onAsk({ move: 'unaccept', seen: quote })}
    />
  );
}

/** How long an accepted quote has waited for its driver, and the way to take it back. */
export function TakeBack({ quote, onAsk }) {
  const minutes = Math.floor((useNow() - Date.parse(quote.acceptedAt)) / MINUTE);
  const waited = formatMinutes(minutes);
  return (
    <View className="mt-2 flex-row items-center gap-3 rounded-tile bg-info-tint px-3">
      <Text variant="small" tone="ink" className="flex-1 py-1.5">
        {minutes < 1
          ? t`Accepted just now. The driver has yet to confirm.`
          : t`Accepted ${waited} ago. The driver has yet to confirm.`}
      </Text>
      <TakeBackButton quote={quote} onAsk={onAsk} />
    </View>
  );
}
