import { useWide } from '../../../styles/useWide';
import { OfferPanel } from './OfferPanel';
import { OffersDesk } from './OffersDesk';

export function OfferScreen({ route: { params } }) {
  const Layout = useWide() ? OffersDesk : OfferPanel;
  return <Layout requestId={params.requestId} />;
}
