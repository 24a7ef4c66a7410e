import { StyleSheet } from 'react-native';

import type { Colors } from '@/constants/colors';
import { useColors } from '@/contexts/ThemeContext';

/** Returns a hook that gives the style sheet for the current palette, creating it once per palette. */
export function createStylesHook<Styles extends StyleSheet.NamedStyles<Styles>>(
  defineStyles: (colors: Colors) => Styles,
): () => Styles {
  const stylesByPalette = new Map<Colors, Styles>();

  return function useStyles(): Styles {
    const colors = useColors();
    const styles = stylesByPalette.get(colors) ?? StyleSheet.create(defineStyles(colors));
    stylesByPalette.set(colors, styles);
    return styles;
  };
}
