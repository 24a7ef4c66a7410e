import { Alert } from 'react-native';

import type { DestructivePrompt } from '../services';

export function confirmDestructiveAction(prompt: DestructivePrompt): Promise<boolean> {
  return new Promise((resolve) => {
    Alert.alert(prompt.title, prompt.message, [
      { text: prompt.cancelLabel, style: 'cancel', onPress: () => resolve(false) },
      { text: prompt.confirmLabel, style: 'destructive', onPress: () => resolve(true) },
    ]);
  });
}
