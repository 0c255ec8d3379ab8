import {defineMessages} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import {Text} from '../../components/Text';
import {useFormat} from '../../hooks/useFormat';
import {colors, MARGIN} from '../../lib/theme';

const m = defineMessages({
  title: {id: 'home.noWalks', defaultMessage: 'No walks yet'},
  hint: {
    id: 'home.noWalksHint',
    defaultMessage:
      'Start a walk, and each dong you pass through is filled in on your map.',
  },
});

export function NoWalks() {
  const {t} = useFormat();
  return (
    <View style={styles.panel}>
      <Text variant="strong">{t(m.title)}</Text>
      <Text variant="detail">{t(m.hint)}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    marginTop: 12,
    padding: MARGIN,
    gap: 4,
    borderRadius: 12,
    backgroundColor: colors.panel,
  },
});
