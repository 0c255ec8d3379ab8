import {useFontScale} from '../../device/fontScale';

export const useIsTextLarge = () => useFontScale() > 1.3;
