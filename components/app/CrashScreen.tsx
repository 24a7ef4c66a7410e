import { useRouter } from 'expo-router';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement, ReactNode } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';

import { Screen } from '@/components/ui/Screen';
import { ScrollColumn } from '@/components/ui/ScrollColumn';
import { StatusMessage } from '@/components/ui/StatusMessage';

import { openStudyTab } from './openStudyTab';

/** One boundary per screen keeps the navigator mounted, so that the crash screen can navigate. */
export function wrapInErrorBoundary({ children }: { children: ReactNode }): ReactElement {
  return <ErrorBoundary FallbackComponent={CrashScreen}>{children}</ErrorBoundary>;
}

function CrashScreen({ resetErrorBoundary }: FallbackProps): ReactNode {
  const router = useRouter();

  function returnToStudy(): void {
    openStudyTab(router);
    resetErrorBoundary();
  }

  return (
    <Screen>
      <ScrollColumn hasBottomInset>
        <StatusMessage
          icon={TriangleAlert}
          iconColor="orange"
          title="Something went wrong"
          message="This screen couldn't be shown. Everything you have studied is saved."
          action={{ label: 'Back to Study', onPress: returnToStudy }}
        />
      </ScrollColumn>
    </Screen>
  );
}
