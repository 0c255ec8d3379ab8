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
  row: {flexDirection: 'row', flexWrap: 'wrap', margin: -6},
  cell: {flexGrow: 1, minWidth: '50%', maxWidth: '100%', padding: 6},
});
