import type {Ref} from 'react';
import {defineMessages} from 'react-intl';
import {StyleSheet, View, type TextStyle} from 'react-native';
import Svg, {Path} from 'react-native-svg';
import type {Coverage} from '../../../core/progress/coverage';
import {Text} from '../../components/Text';
import {useServices} from '../../contexts/services';
import {useClock} from '../../hooks/useClock';
import {useFormat} from '../../hooks/useFormat';
import {useNames} from '../../hooks/useNames';
import {common} from '../../lib/commonMessages';
import {colors, mapColors} from '../../lib/theme';
import {CARD, INSET, type drawCountry} from './drawing';
import {Inset} from './Inset';

const m = defineMessages({
  tally: {
    id: 'shareCard.tally',
    defaultMessage:
      '{count, plural, one {# dong} other {# dongs}} · {percent} of {total, number}',
  },
  credit: {
    id: 'shareCard.credit',
    defaultMessage: 'Boundaries: SGIS, vuski/admdongkor (CC BY 4.0)',
  },
});

const SIDE = 72;
const TEXT_WIDTH = CARD.width - 2 * SIDE;

type Props = {
  ref?: Ref<View>;
  width: number;
  coverage: Coverage;
  drawing: ReturnType<typeof drawCountry>;
};

/** The text lies over the SVG, whose own text loses its font in a web capture. */
export function Card({ref, width, coverage, drawing}: Props) {
  const {t, percent, date} = useFormat();
  const {language} = useNames();
  const {inset} = drawing;
  const total = useServices().boundaries.dongCount;
  const today = useClock(date);
  const scale = width / CARD.width;
  const size = {width, height: CARD.height * scale};

  const line = (
    text: string,
    variant: 'label' | 'caption',
    [x, y, fontSize]: [number, number, number],
    style?: TextStyle,
  ) => (
    <Text
      key={text}
      variant={variant}
      allowFontScaling={false}
      numberOfLines={1}
      style={[
        styles.text,
        {
          left: x * scale,
          top: y * scale,
          width: TEXT_WIDTH * scale,
        },
        {fontSize: fontSize * scale, lineHeight: fontSize * scale * 1.5},
        style,
      ]}
    >
      {text}
    </Text>
  );
  const centred: typeof line = (text, variant, [x, y, fontSize]) =>
    line(text, variant, [x - TEXT_WIDTH / 2, y, fontSize], styles.centred);
  const tally = t(m.tally, {
    count: coverage.dongs.size,
    percent: percent(coverage.percent),
    total,
  });

  return (
    <View ref={ref} collapsable={false} style={[styles.card, size]}>
      <Svg {...size} aria-hidden viewBox={`0 0 ${CARD.width} ${CARD.height}`}>
        <Path
          d={drawing.land}
          fill={colors.land}
          stroke={colors.coast}
          strokeWidth={1.6}
          strokeLinejoin="round"
        />
        <Path d={drawing.started} fill={mapColors.walked} fillOpacity={0.09} />
        <Path d={drawing.dots} fill={colors.accent} />
        {inset && <Inset inset={inset} />}
      </Svg>
      {line(t(common.dongsWalked), 'label', [SIDE, 60, 40], styles.title)}
      {line(tally, 'label', [SIDE, 118, 58])}
      {drawing.islands.map(({names, x, y}) =>
        centred(names[language], 'caption', [x, y, 22]),
      )}
      {inset &&
        centred(
          `${inset.subject.names[language].short} ${coverage.countIn(inset.subject)}/${inset.subject.dongCount}`,
          'label',
          [INSET.x, INSET.y - INSET.radius - 62, 30],
        )}
      {line(today, 'label', [SIDE, 1250, 34])}
      {line(t(m.credit), 'caption', [SIDE, 1262, 22], styles.credit)}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {backgroundColor: colors.water, overflow: 'hidden'},
  text: {position: 'absolute'},
  title: {color: colors.accent},
  centred: {textAlign: 'center'},
  credit: {textAlign: 'right'},
});
