import type {ReactNode} from 'react';
import {ScrollView, StyleSheet} from 'react-native';
import {colors, MARGIN} from '../lib/theme';
import {Icon, type IconName} from './Icon';
import {Text} from './Text';

type Props = {
  icon: IconName;
  title: string;
  body: string;
  children?: ReactNode;
};

export function FullScreenMessage({icon, title, body, children}: Props) {
  return (
    <ScrollView style={styles.screen} contentContainerStyle={styles.content}>
      <Icon name={icon} size={44} color={colors.accent} />
      <Text variant="title" role="heading">
        {title}
      </Text>
      <Text color={colors.secondary}>{body}</Text>
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  screen: {backgroundColor: colors.ground},
  content: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: MARGIN,
    paddingVertical: 64,
    gap: 16,
  },
});
