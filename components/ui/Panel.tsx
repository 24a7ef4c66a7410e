import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

import { CORNER, SPACE } from '@/constants/layout';
import { createStylesHook } from '@/hooks/createStylesHook';

interface PanelProps extends ViewProps {
  isPadded?: boolean;
}

/** A white card with a hairline border on the gray page. */
export function Panel({ isPadded = false, style, ...props }: PanelProps): ReactNode {
  const styles = useStyles();
  return <View style={[styles.panel, isPadded && styles.padded, style]} {...props} />;
}

const useStyles = createStylesHook((colors) => ({
  panel: {
    backgroundColor: colors.surface,
    borderColor: colors.border,
    borderWidth: 1,
    borderRadius: CORNER.panel,
    borderCurve: 'continuous',
    overflow: 'hidden',
  },
  padded: { padding: SPACE.lg, gap: SPACE.md },
}));
