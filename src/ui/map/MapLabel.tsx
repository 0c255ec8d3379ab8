import {StyleSheet} from 'react-native';
import {colors} from '../lib/theme';
import {Text} from '../components/Text';
import {LABEL_FONT_SIZE} from './labels';

export function MapLabel({text, isStrong}: {text: string; isStrong: boolean}) {
  return (
    <Text
      aria-hidden
      allowFontScaling={false}
      numberOfLines={1}
      variant={isStrong ? 'label' : 'caption'}
      style={styles.label}
    >
      {text}
    </Text>
  );
}

const styles = StyleSheet.create({
  label: {
    fontSize: LABEL_FONT_SIZE,
    lineHeight: 16,
    paddingHorizontal: 2,
    textShadowColor: colors.ground,
    textShadowRadius: 3,
  },
});
