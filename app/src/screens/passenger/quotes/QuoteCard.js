import { t } from '@lingui/core/macro';
import { unitPrice } from '@private-driver/core/words/terms';
import { formatItalianTime } from '@private-driver/core/words/time';
import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { chatLabel } from '../../../components/person/ContactButtons';
import { Button } from '../../../components/ui/Button';
import { Text } from '../../../components/ui/Text';
import { useNow } from '../../../hooks/useNow';
import { QuoteTerms } from './QuoteTerms';

/** What a row unfolds into: the whole quote, and the ways to its driver. */
export function QuoteCard({ quote, trip, showsTerms, onProfile }) {
  const { requestId, driverId, driver, unreadMessages } = quote;
  const { displayName } = driver;
  const navigation = useNavigation();
  const time = formatItalianTime(quote.sentAt, useNow());
  const chat = chatLabel(unreadMessages);

  return (
    <View className="mt-2 gap-3 border-t border-hairline px-1 pb-1 pt-3">
      {showsTerms && <QuoteTerms quote={quote} trip={trip} />}
      <Text variant="small">
        {[t`Sent ${time}`, unitPrice(quote, trip)].filter(Boolean).join(' · ')}
      </Text>
      <View className="max-w-sm flex-row flex-wrap gap-2">
        <Button
          compact
          variant="neutral"
          className="grow"
          icon="person-circle-outline"
          label={t`View profile`}
          disabled={!driver.available}
          onPress={onProfile}
        />
        <Button
          compact
          variant="neutral"
          className="grow"
          icon="chatbubble-outline"
          label={chat}
          aria-label={t`${chat} with ${displayName}`}
          onPress={() => navigation.navigate('Chat', { requestId, driverId })}
        />
      </View>
    </View>
  );
}
