import {memo} from 'react';
import {StyleSheet, Text, View, type TextStyle} from 'react-native';
import {colors, fonts, mapColors} from '../../lib/theme';
import {rgba} from '../style/expressions';
import {countText, TYPE, type Face} from './label';

export const MapLabel = memo(function MapLabel(face: Face) {
  const {kind, text, count, progress} = face;
  const {size, line, pad} = TYPE[kind];
  const isFilled = progress === 'finished' && kind === 'banner';
  const lettering = (words: string | undefined, style: TextStyle) => (
    <Text
      allowFontScaling={false}
      numberOfLines={1}
      style={[
        styles.text,
        {fontSize: size, lineHeight: line},
        style,
        isFilled && styles.onFilled,
      ]}
    >
      {words}
    </Text>
  );
  return (
    <View
      aria-hidden
      testID="map-label"
      style={[
        plates[kind],
        {paddingHorizontal: pad},
        isFilled && styles.filled,
      ]}
    >
      {lettering(text, progress === 'finished' ? counts.finished : names[kind])}
      {count !== undefined &&
        lettering(countText(face), counts[progress ?? 'untouched'])}
    </View>
  );
});

const plates = StyleSheet.create({
  gap: {
    borderRadius: 10,
    backgroundColor: colors.ground,
    boxShadow: `0 0 0 1.5px ${colors.accent}`,
  },
  unwalked: {borderRadius: 5, backgroundColor: rgba(colors.land, 0.8)},
  walked: {},
  banner: {
    flexDirection: 'row',
    gap: 5,
    borderRadius: 11,
    backgroundColor: colors.ground,
    boxShadow: '0 0.5px 3px rgba(31, 26, 30, 0.35)',
  },
  territory: {
    alignItems: 'center',
    paddingTop: 1,
    borderRadius: 6,
    backgroundColor: rgba(colors.ground, 0.78),
  },
  quiet: {},
});

const faint = {fontFamily: fonts.regular, color: colors.secondary};

const names = StyleSheet.create({
  gap: {color: colors.accent},
  unwalked: {},
  walked: {fontFamily: fonts.regular},
  banner: {},
  territory: {},
  quiet: faint,
});

const counts = StyleSheet.create({
  untouched: faint,
  started: {color: colors.accent},
  finished: {color: mapColors.finished},
});

const styles = StyleSheet.create({
  text: {fontFamily: fonts.bold, color: colors.ink},
  filled: {backgroundColor: mapColors.finished},
  onFilled: {color: colors.onDark},
});
