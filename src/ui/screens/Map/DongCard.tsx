import {defineMessages} from 'react-intl';
import {ScrollView, StyleSheet, useWindowDimensions, View} from 'react-native';
import type {Dong} from '../../../core/boundaries/pack';
import type {Coverage} from '../../../core/progress/coverage';
import {Button} from '../../components/Button';
import {DongName} from '../../components/DongName';
import {PlaceProgress} from '../../components/PlaceProgress';
import {RoundButton} from '../../components/RoundButton';
import {Text} from '../../components/Text';
import {useFormat} from '../../hooks/useFormat';
import {common} from '../../lib/commonMessages';
import {floating, MARGIN, TARGET} from '../../lib/theme';
import {useVisitFacts} from './useVisitFacts';

const m = defineMessages({
  openWalk: {id: 'dong.openWalk', defaultMessage: 'View that walk'},
});

type Props = {dong: Dong; coverage: Coverage; onClose: () => void};

export function DongCard({dong, coverage, onClose}: Props) {
  const {t} = useFormat();
  const {height} = useWindowDimensions();
  const {text, openWalk} = useVisitFacts(dong);
  return (
    <View role="status" style={[styles.card, {maxHeight: height / 2}]}>
      <ScrollView contentContainerStyle={styles.content}>
        <View style={styles.heading}>
          <DongName dong={dong} />
          <Text>{text}</Text>
        </View>
        <PlaceProgress place={dong.district} coverage={coverage} />
        {openWalk && (
          <Button
            kind="secondary"
            label={t(m.openWalk)}
            onPress={openWalk}
            style={styles.button}
          />
        )}
      </ScrollView>
      <View style={styles.close}>
        <RoundButton
          isFlat
          icon="close"
          label={t(common.close)}
          onPress={onClose}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {...floating, borderRadius: 20},
  content: {paddingHorizontal: MARGIN, paddingVertical: 16, gap: 12},
  heading: {marginRight: TARGET - MARGIN, gap: 2},
  button: {minHeight: TARGET},
  close: {position: 'absolute', top: 4, right: 4},
});
