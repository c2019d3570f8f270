export { CompareScreen } from './CompareScreen';
export { RequestPage } from './RequestPage';
