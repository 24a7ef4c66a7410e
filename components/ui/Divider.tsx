import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useColors } from '@/contexts/ThemeContext';

export function Divider(): ReactNode {
  return <View style={{ height: 1, alignSelf: 'stretch', backgroundColor: useColors().border }} />;
}
