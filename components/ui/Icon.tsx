import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';

import type { ColorName } from '@/constants/colors';
import { ICON_SIZE } from '@/constants/layout';
import { useColors } from '@/contexts/ThemeContext';

interface IconProps {
  glyph: LucideIcon;
  size?: keyof typeof ICON_SIZE;
  color?: ColorName;
}

/** A decorative icon. The control that contains it carries the accessibility label. */
export function Icon({ glyph: Glyph, size = 'row', color = 'accent' }: IconProps): ReactNode {
  const colors = useColors();
  return (
    <Glyph aria-hidden size={ICON_SIZE[size]} color={colors[color]} style={{ flexShrink: 0 }} />
  );
}
