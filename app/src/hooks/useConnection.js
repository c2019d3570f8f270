import { useSyncExternalStore } from 'react';
import { useSelector } from 'react-redux';
import { hasSlowCalls, retrySlowCalls, watchSlowCalls } from '../services/http';
import { selectOnline } from '../store/device';

export function useConnection() {
  const online = useSelector(selectOnline);
  const slow = useSyncExternalStore(watchSlowCalls, hasSlowCalls);
  return { online, slow, retry: retrySlowCalls };
}
