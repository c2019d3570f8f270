export { CompareScreen } from './CompareScreen';
export { RequestScreen } from './RequestScreen';
