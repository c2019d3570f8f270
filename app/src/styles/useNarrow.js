import { useWindowDimensions } from 'react-native';
import { textScale } from './textScale';
import { columnWidth } from './tokens';

const NARROW_BELOW = 360;

/** Whether a line holds few letters: on a small phone, or with large text. */
export const useNarrow = () =>
  Math.min(useWindowDimensions().width, columnWidth) / textScale() < NARROW_BELOW;
