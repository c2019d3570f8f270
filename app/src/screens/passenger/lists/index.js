export { HomeScreen } from './HomeScreen';
export { RequestsScreen } from './RequestsScreen';
