import type {ReactNode} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import {colors, MARGIN} from '../lib/theme';
import {Dock} from './Dock';

type Props = {children: ReactNode; dock?: ReactNode};

/** Scrolling content, with any buttons docked under it. */
export function Page({children, dock}: Props) {
  return (
    <View style={styles.page}>
      <ScrollView
        tabIndex={0}
        contentContainerStyle={styles.content}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="interactive"
        automaticallyAdjustKeyboardInsets
      >
        {children}
      </ScrollView>
      {dock && <Dock>{dock}</Dock>}
    </View>
  );
}

const styles = StyleSheet.create({
  page: {flex: 1, backgroundColor: colors.ground},
  content: {padding: MARGIN, paddingTop: 8, paddingBottom: 48, gap: 28},
});
