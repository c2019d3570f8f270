import { OffersDesk } from './OffersDesk';

export const OffersScreen = ({ route }) => <OffersDesk isTab requestId={route.params?.requestId} />;
