import { useRouter } from 'expo-router';
import Compass from 'lucide-react-native/icons/compass';
import type { ReactNode } from 'react';

import { Screen } from '@/components/ui/Screen';
import { ScrollColumn } from '@/components/ui/ScrollColumn';
import { StatusMessage } from '@/components/ui/StatusMessage';

export function NotFoundScreen(): ReactNode {
  const router = useRouter();
  return (
    <Screen>
      <ScrollColumn hasBottomInset>
        <StatusMessage
          icon={Compass}
          title="Page not found"
          message="That link doesn't lead anywhere in Deltos."
          action={{ label: 'Back to Study', onPress: () => router.dismissTo('/') }}
        />
      </ScrollColumn>
    </Screen>
  );
}
