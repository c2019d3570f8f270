import { plural, t } from '@lingui/core/macro';
import { shortlistText } from '@private-driver/core/words/comparison';
import { useState } from 'react';
import { ScrollView, View } from 'react-native';
import { Button } from '../../../components/ui/Button';
import { Failure } from '../../../components/ui/Callout';
import { MenuRow } from '../../../components/ui/MenuRow';
import { Sheet } from '../../../components/ui/Sheet';
import { Text } from '../../../components/ui/Text';
import { useShare } from '../../../hooks/useShare';
import { useCancelRequestMutation } from '../../../store/tripsApi';
import { useNextTrips } from '../request/first';

function CancelQuestion({ request, onClose }) {
  const [cancelRequest, { isLoading, error }] = useCancelRequestMutation();

  async function cancel() {
    const { data } = await cancelRequest({ requestId: request.id });
    if (data) onClose();
  }

  return (
    <View className="gap-3">
      <Text tone="muted">
        {t`Every quote ends, accepted ones too. To change the trip, repeat it afterwards.`}
      </Text>
      <Failure error={error} />
      <Button variant="danger" label={t`Yes, cancel it`} busy={isLoading} onPress={cancel} />
      <Button compact variant="quiet" label={t`Keep it open`} onPress={onClose} />
    </View>
  );
}

function ShareRow({ request, shortlist: { quotes, picked } }) {
  const { share, copied } = useShare();
  const count = quotes.length;
  const which = picked
    ? plural(count, {
        one: 'The quote that you ticked, as text',
        other: 'The # quotes that you ticked, as text',
      })
    : plural(count, { one: 'The first quote, as text', other: 'The first # quotes, as text' });
  return (
    <MenuRow
      icon="share-outline"
      title={t`Share shortlist`}
      detail={copied ? t`Copied to the clipboard` : which}
      onPress={() => share(shortlistText(quotes, request))}
    />
  );
}

/** What else can be done with an open request. It is one sheet throughout: iOS cannot swap two. */
export function RequestMenu({ request, shortlist, onClose }) {
  const nextTrips = useNextTrips(request);
  const [cancelling, setCancelling] = useState(false);

  return (
    <Sheet title={cancelling ? t`Cancel this request?` : t`This request`} onClose={onClose}>
      <ScrollView className="grow-0" contentContainerClassName="px-5 pb-5">
        {cancelling ? (
          <CancelQuestion request={request} onClose={onClose} />
        ) : (
          <>
            {shortlist.quotes.length > 0 && <ShareRow request={request} shortlist={shortlist} />}
            {nextTrips.map(({ onPress, ...row }) => (
              <MenuRow
                key={row.title}
                {...row}
                onPress={() => {
                  onClose();
                  onPress();
                }}
              />
            ))}
            <MenuRow
              icon="close-circle-outline"
              tone="danger"
              title={t`Cancel request`}
              onPress={() => setCancelling(true)}
            />
          </>
        )}
      </ScrollView>
    </Sheet>
  );
}
