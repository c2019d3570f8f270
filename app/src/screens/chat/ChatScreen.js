import { t } from '@lingui/core/macro';
import { tripTitle } from '@private-driver/core/words/trip';
import { useMemo, useRef } from 'react';
import { FlatList, View } from 'react-native';
import { useDispatch } from 'react-redux';
import { Callout } from '../../components/ui/Callout';
import { pagingProps } from '../../components/ui/PagedList';
import { Footer, Screen } from '../../components/ui/Screen';
import { EmptyState, Loaded } from '../../components/ui/States';
import { useThreadQuery } from '../../store/chatApi';
import { messageWritten } from './unsentSlice';
import { Bubble } from './Bubble';
import { Composer } from './Composer';
import { useConversation } from './useConversation';

export function ChatScreen({ route: { params } }) {
  const { requestId, driverId } = params;
  const thread = useMemo(() => ({ requestId, driverId }), [requestId, driverId]);
  const dispatch = useDispatch();
  const { currentData: about, error } = useThreadQuery(thread);
  const { lines, history } = useConversation(thread);
  const { onEndReached, footer } = pagingProps(history, t`Earlier messages`);
  const list = useRef();

  function send(text) {
    dispatch(messageWritten({ ...thread, text }));
    list.current?.scrollToOffset({ offset: 0 });
  }

  return (
    <Screen
      scroll={false}
      title={about?.peerName ?? t`Chat`}
      subtitle={about?.trip && tripTitle(about.trip)}
    >
      <View className="flex-1">
        {lines.length > 0 ? (
          <FlatList
            inverted
            ref={list}
            aria-label={t`Messages`}
            tabIndex={0}
            data={lines}
            // A message keeps its key once it is sent.
            keyExtractor={({ own, clientKey }) => `${own} ${clientKey}`}
            renderItem={({ item }) => <Bubble {...item} />}
            initialNumToRender={20}
            contentContainerStyle={{ paddingHorizontal: 16, paddingVertical: 8 }}
            keyboardShouldPersistTaps="handled"
            onEndReached={onEndReached}
            ListFooterComponent={footer}
          />
        ) : (
          <Loaded query={history}>
            {() => (
              <EmptyState
                icon="chatbubbles-outline"
                title={t`No messages yet`}
                message={t`Only the two of you see this chat.`}
              />
            )}
          </Loaded>
        )}
      </View>
      {error?.status !== 404 && (
        <Footer>
          {about?.peerAvailable === false ? (
            <Callout tone="muted" message={t`This person can no longer receive messages`} />
          ) : (
            <Composer key={`${requestId} ${driverId}`} onSend={send} />
          )}
        </Footer>
      )}
    </Screen>
  );
}
