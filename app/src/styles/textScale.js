import { PixelRatio } from 'react-native';

/** How much larger than usual the user has set the text. */
export const textScale = () => PixelRatio.getFontScale();
