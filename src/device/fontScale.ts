import {useWindowDimensions} from 'react-native';

/** The system's text size, where 1 is normal. */
export const useFontScale = () => useWindowDimensions().fontScale;

/** What the app must scale its text by. A phone scales text itself. */
export const MANUAL_FONT_SCALE: number = 1;
