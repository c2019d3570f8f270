import { OffersDesk } from './OffersDesk';

export const OfferScreen = ({ route }) => <OffersDesk requestId={route.params.requestId} />;
