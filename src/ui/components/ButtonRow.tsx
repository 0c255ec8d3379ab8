import {Children, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

/** Buttons side by side, or stacked when their labels need the room. */
export function ButtonRow({children}: {children: ReactNode}) {
  return (
    <View style={styles.row}>
      {Children.map(children, button => (
        <View style={styles.cell}>{button}</View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', flexWrap: 'wrap', gap: 12},
  cell: {flexGrow: 1, minWidth: '45%', maxWidth: '100%'},
});
