import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';

import { StatusMessage } from './StatusMessage';

export function LoadError({ onRetry }: { onRetry: () => void }): ReactNode {
  return (
    <StatusMessage
      icon={TriangleAlert}
      iconColor="orange"
      title="Couldn't load this"
      message="Your progress is safe. If it keeps happening, close Deltos and open it again."
      action={{ label: 'Try again', onPress: onRetry }}
    />
  );
}
