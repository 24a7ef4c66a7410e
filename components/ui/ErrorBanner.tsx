import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { CORNER, MIN_TOUCH_SIZE, SPACE } from '@/constants/layout';
import { createStylesHook } from '@/hooks/createStylesHook';
import { useAnnouncement } from '@/hooks/useAnnouncement';

import { Icon } from './Icon';
import { ThemedText } from './ThemedText';
import { Touchable } from './Touchable';

interface ErrorBannerProps {
  message: string;
  action?: { label: string; onPress: () => void };
}

/** Reports a failed write, and announces it to VoiceOver. */
export function ErrorBanner({ message, action }: ErrorBannerProps): ReactNode {
  const styles = useStyles();
  useAnnouncement(message);

  return (
    <View role="alert" style={styles.banner}>
      <Icon glyph={TriangleAlert} color="red" />
      <ThemedText variant="caption" style={styles.message}>
        {message}
      </ThemedText>
      {action && (
        <Touchable onPress={action.onPress} style={styles.action}>
          <ThemedText variant="bodyEmphasis" color="red">
            {action.label}
          </ThemedText>
        </Touchable>
      )}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  banner: {
    // As tall as a tab's header, which a floating banner covers.
    minHeight: MIN_TOUCH_SIZE + 2 * SPACE.sm,
    paddingHorizontal: SPACE.md,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    borderRadius: CORNER.button,
    backgroundColor: colors.redTint,
  },
  message: { flex: 1, paddingVertical: SPACE.md },
  action: {
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
}));
