import { useWindowDimensions } from 'react-native';
import { textScale } from '../../../styles/textScale';

const ONE_LINE_FROM = 1240;

/** Whether the pane beside My Requests is so wide that a quote fits on one line. */
export const useOneLine = () => useWindowDimensions().width / textScale() >= ONE_LINE_FROM;
