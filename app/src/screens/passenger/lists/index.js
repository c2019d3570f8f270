export { HomeScreen } from './HomeScreen';
export { RequestScreen } from './RequestScreen';
export { RequestsScreen } from './RequestsScreen';
