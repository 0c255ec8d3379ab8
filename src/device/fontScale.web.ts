const NORMAL_PX = 16;

export const MANUAL_FONT_SCALE =
  parseFloat(getComputedStyle(document.documentElement).fontSize) / NORMAL_PX;

export const useFontScale = () => MANUAL_FONT_SCALE;
