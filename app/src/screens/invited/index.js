export { InvitedScreen } from './InvitedScreen';
