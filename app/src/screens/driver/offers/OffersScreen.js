import { useCallback } from 'react';
import { useWide } from '../../../styles/useWide';
import { MyOffers } from './MyOffers';
import { OffersDesk } from './OffersDesk';

export function OffersScreen({ navigation, route: { params } }) {
  const open = useCallback((id) => navigation.navigate('Offer', { requestId: id }), [navigation]);
  return useWide() ? <OffersDesk requestId={params?.requestId} /> : <MyOffers onOpen={open} />;
}
