import {defineMessages} from 'react-intl';
import {ActivityIndicator, StyleSheet} from 'react-native';
import {useFormat} from '../hooks/useFormat';
import {colors} from '../lib/theme';

const m = defineMessages({
  loading: {id: 'loading.label', defaultMessage: 'Loading'},
});

export function Loading() {
  const {t} = useFormat();
  return (
    <ActivityIndicator
      aria-label={t(m.loading)}
      color={colors.accent}
      style={styles.loading}
    />
  );
}

const styles = StyleSheet.create({loading: {flex: 1, padding: 40}});
