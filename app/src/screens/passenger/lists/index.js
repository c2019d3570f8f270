export { DraftCard } from './DraftCard';
export { RequestScreen } from './RequestScreen';
export { RequestsScreen } from './RequestsScreen';
