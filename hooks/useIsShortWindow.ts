import { useWindowDimensions } from 'react-native';

/** Between the 667 points of an iPhone SE and the 812 of an iPhone mini. */
const SHORT_WINDOW_HEIGHT = 750;

export function useIsShortWindow(): boolean {
  return useWindowDimensions().height < SHORT_WINDOW_HEIGHT;
}
