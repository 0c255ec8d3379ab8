import {Text as NativeText, StyleSheet, type TextProps} from 'react-native';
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

const MAX_SCALE: Partial<Record<keyof typeof variants, number>> = {
  display: 1.3,
  figure: 1.5,
};

const type = (fontFamily: string, fontSize: number, lineHeight: number) => ({
  fontFamily,
  fontSize,
  lineHeight,
  color: colors.ink,
});

const variants = StyleSheet.create({
  display: {...type(fonts.bold, 44, 52), letterSpacing: -1},
  figure: {...type(fonts.bold, 28, 36), fontVariant: ['tabular-nums']},
  title: type(fonts.bold, 20, 28),
  strong: type(fonts.bold, 17, 24),
  body: type(fonts.regular, 17, 25),
  detail: {...type(fonts.regular, 15, 21), color: colors.secondary},
  label: type(fonts.bold, 15, 21),
  caption: {...type(fonts.regular, 13, 18), color: colors.secondary},
});
