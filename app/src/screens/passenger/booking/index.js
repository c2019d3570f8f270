export { BookingPanel } from './BookingPanel';
export { PaymentScreen } from './PaymentScreen';
export { RateScreen } from './RateScreen';
