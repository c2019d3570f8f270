import { useWindowDimensions } from 'react-native';
import { textScale } from './textScale';

const WIDE_FROM = 1000;

/** Whether the window has room for two panes side by side. */
export const useWide = () => useWindowDimensions().width / textScale() >= WIDE_FROM;
