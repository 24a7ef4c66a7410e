import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ColorName } from '@/constants/colors';
import { SPACE } from '@/constants/layout';

import { Button } from './Button';
import { Icon } from './Icon';
import { MixedText } from './MixedText';
import { ThemedText } from './ThemedText';

interface StatusMessageProps {
  icon: LucideIcon;
  iconColor?: ColorName;
  title: string;
  message: string;
  action?: { label: string; onPress: () => void };
}

/** An empty, finished or failed state, with what to do next. */
export function StatusMessage({
  icon,
  iconColor,
  title,
  message,
  action,
}: StatusMessageProps): ReactNode {
  return (
    <View style={styles.container}>
      <Icon glyph={icon} size="illustration" color={iconColor} />
      <ThemedText role="heading" variant="title" align="center" style={styles.title}>
        {title}
      </ThemedText>
      <MixedText text={message} color="textSecondary" align="center" style={styles.message} />
      {action && <Button label={action.label} onPress={action.onPress} style={styles.action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, padding: SPACE.xl, alignItems: 'center', justifyContent: 'center' },
  title: { marginTop: SPACE.md },
  message: { marginTop: SPACE.xs, maxWidth: 320 },
  action: { marginTop: SPACE.xl, minWidth: 200 },
});
