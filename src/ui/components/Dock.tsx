import {BottomTabBarHeightContext} from '@react-navigation/bottom-tabs';
import {use, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {colors, MARGIN} from '../lib/theme';

/** Buttons at the bottom of a screen, clear of the home bar. */
export function Dock({children}: {children: ReactNode}) {
  const {bottom} = useSafeAreaInsets();
  const isAboveTabs = use(BottomTabBarHeightContext) !== undefined;
  return (
    <View style={[styles.dock, !isAboveTabs && {marginBottom: bottom}]}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  dock: {
    paddingHorizontal: MARGIN,
    paddingVertical: 12,
    gap: 12,
    backgroundColor: colors.ground,
  },
});
