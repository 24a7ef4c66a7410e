import { useEffect, useState, type ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { SPACE } from '@/constants/layout';
import { SPINNER_DELAY_MS } from '@/constants/motion';
import { useColors } from '@/contexts/ThemeContext';

/** Stays blank at first, so that a quick load shows no spinner. */
export function DelayedSpinner(): ReactNode {
  const colors = useColors();
  const [isVisible, setIsVisible] = useState(false);

  useEffect(() => {
    const timer = setTimeout(() => setIsVisible(true), SPINNER_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <View style={styles.container}>
      {isVisible && <ActivityIndicator accessibilityLabel="Loading" color={colors.accent} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, padding: SPACE.xxl, justifyContent: 'center' },
});
