import {Text as NativeText, StyleSheet, type TextProps} from 'react-native';
import {MANUAL_FONT_SCALE} from '../../device/fontScale';
import {colors, fonts} from '../lib/theme';

type Props = TextProps & {variant?: keyof typeof variants; color?: string};

export function Text({variant = 'body', color, style, ...props}: Props) {
  return (
    <NativeText
      lineBreakStrategyIOS="hangul-word"
      // The largest sizes are readable already, and would not fit if doubled.
      maxFontSizeMultiplier={MAX_SCALE[variant]}
      {...props}
      style={[variants[variant], color !== undefined && {color}, style]}
    />
  );
}

const MAX_SCALE: Partial<Record<string, number>> = {
  display: 1.3,
  figure: 1.5,
  title: 1.7,
};

function type(
  fontFamily: string,
  size: number,
  line: number,
  maxScale = Infinity,
) {
  const scale = Math.min(MANUAL_FONT_SCALE, maxScale);
  return {
    fontFamily,
    fontSize: size * scale,
    lineHeight: line * scale,
    color: colors.ink,
  };
}

const variants = StyleSheet.create({
  display: {...type(fonts.bold, 44, 52, MAX_SCALE.display), letterSpacing: -1},
  figure: {
    ...type(fonts.bold, 28, 36, MAX_SCALE.figure),
    fontVariant: ['tabular-nums'],
  },
  title: type(fonts.bold, 20, 28, MAX_SCALE.title),
  strong: type(fonts.bold, 17, 24),
  body: type(fonts.regular, 17, 25),
  detail: {...type(fonts.regular, 15, 21), color: colors.secondary},
  label: type(fonts.bold, 15, 21),
  caption: {...type(fonts.regular, 13, 18), color: colors.secondary},
});
