import { italianDay } from '@private-driver/core/time';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useMemo } from 'react';
import { useSelector } from 'react-redux';
import { usePagedItems } from '../../components/ui/PagedList';
import { useForeground } from '../../hooks/useForeground';
import { useMarkReadMutation, useMessagesInfiniteQuery } from '../../store/chatApi';
import { selectOnline } from '../../store/device';
import { selectUnsent } from './unsentSlice';
import { selectUser } from '../../store/session';

/** Marks the thread read whenever its newest incoming message is in view. */
function useReadMark(thread, newestIncomingId) {
  const [markRead] = useMarkReadMutation();
  const inView = [useIsFocused(), useForeground(), useSelector(selectOnline)].every(Boolean);
  useEffect(() => {
    if (inView && newestIncomingId) markRead(thread);
  }, [inView, newestIncomingId, thread, markRead]);
}

/**
 * A thread's history and its unsent messages as one list of `lines`, newest first. Each is a
 * message with `own`, and with `day` when it is the first of that day in Italy.
 */
export function useConversation(thread) {
  const userId = useSelector(selectUser)?.id;
  const waiting = useSelector(selectUnsent);
  const history = useMessagesInfiniteQuery(thread);
  const stored = usePagedItems(history);

  const lines = useMemo(() => {
    const days = (stored ?? []).map(({ sentAt }) => italianDay(sentAt));
    const sent = (stored ?? []).map((message, index) => ({
      ...message,
      own: message.senderId === userId,
      day: days[index] === days[index + 1] ? null : days[index],
    }));
    const sentKeys = new Set(sent.filter(({ own }) => own).map(({ clientKey }) => clientKey));
    const unsent = waiting
      .filter(
        ({ requestId, driverId }) => requestId === thread.requestId && driverId === thread.driverId,
      )
      .filter(({ clientKey }) => !sentKeys.has(clientKey))
      .map((message) => ({ ...message, own: true }));
    return [...unsent.reverse(), ...sent];
  }, [stored, waiting, thread, userId]);

  useReadMark(thread, lines.find(({ own }) => !own)?.id);
  return { lines, history };
}
