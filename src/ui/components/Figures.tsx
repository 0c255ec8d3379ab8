import {StyleSheet, View} from 'react-native';
import {Text} from './Text';

/** Large labelled figures, two to a line while they fit. */
export function Figures({items}: {items: [label: string, value: string][]}) {
  return (
    <View style={styles.figures}>
      {items.map(([label, value]) => (
        <View key={label} accessible style={styles.figure}>
          <Text variant="detail">{label}</Text>
          <Text variant="figure">{value}</Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  figures: {flexDirection: 'row', flexWrap: 'wrap', rowGap: 16},
  figure: {flexGrow: 1, minWidth: '50%', maxWidth: '100%', paddingRight: 8},
});
