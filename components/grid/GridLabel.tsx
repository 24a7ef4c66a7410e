import type { ComponentProps, ReactNode } from 'react';

import { ThemedText } from '@/components/ui/ThemedText';
import { MAX_FONT_SCALE } from '@/constants/typography';

/** Pinned text. With large type it grows less than the forms, to leave the screen to them. */
export function GridLabel(props: ComponentProps<typeof ThemedText>): ReactNode {
  return (
    <ThemedText
      variant="caption"
      color="textSecondary"
      numberOfLines={1}
      maxFontSizeMultiplier={MAX_FONT_SCALE.bar}
      {...props}
    />
  );
}
