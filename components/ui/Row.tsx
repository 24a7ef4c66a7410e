import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View, type AccessibilityProps } from 'react-native';

import type { ColorName } from '@/constants/colors';
import { BUTTON_HEIGHT, SPACE } from '@/constants/layout';

import { Icon } from './Icon';
import { MixedText } from './MixedText';
import { ThemedText } from './ThemedText';
import { Touchable } from './Touchable';

interface RowProps extends AccessibilityProps {
  /** A string gets the row's text style; an element is rendered as it is. */
  title: ReactNode;
  subtitle?: string;
  titleColor?: ColorName;
  icon?: LucideIcon;
  /** A value or control at the end of the row. */
  trailing?: ReactNode;
  onPress?: () => void;
  /** Applies only to a row that can be pressed. */
  hasChevron?: boolean;
}

export function Row({
  title,
  subtitle,
  titleColor,
  icon,
  trailing,
  onPress,
  hasChevron = true,
  ...accessibilityProps
}: RowProps): ReactNode {
  const content = (
    <>
      {icon && <Icon glyph={icon} />}
      <View style={styles.labels}>
        {typeof title === 'string' ? <ThemedText color={titleColor}>{title}</ThemedText> : title}
        {subtitle !== undefined && (
          <MixedText text={subtitle} variant="caption" color="textSecondary" />
        )}
      </View>
      {trailing}
      {onPress && hasChevron && <Icon glyph={ChevronRight} color="textTertiary" />}
    </>
  );
  return onPress ? (
    <Touchable onPress={onPress} style={styles.row} {...accessibilityProps}>
      {content}
    </Touchable>
  ) : (
    <View style={styles.row} {...accessibilityProps}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: BUTTON_HEIGHT,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.xs,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
  },
  labels: { flex: 1, paddingVertical: SPACE.sm },
});
