import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import appConfig from '@/app.json';
import { AppMark } from '@/components/ui/AppMark';
import { NavigationBar } from '@/components/ui/NavigationBar';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { Screen } from '@/components/ui/Screen';
import { ScrollColumn } from '@/components/ui/ScrollColumn';
import { ThemedText } from '@/components/ui/ThemedText';
import { SPACE } from '@/constants/layout';

import { CREDIT_GROUPS } from './credits';

export function AboutScreen(): ReactNode {
  return (
    <Screen>
      <NavigationBar title="About" />
      <ScrollColumn hasBottomInset>
        <View style={styles.identity}>
          <AppMark />
          <ThemedText variant="title" style={styles.name}>
            Deltos
          </ThemedText>
          <ThemedText color="textSecondary">Version {appConfig.expo.version}</ThemedText>
        </View>
        <RowGroup title="Privacy">
          <Row
            icon={ShieldCheck}
            title="Deltos collects no data"
            subtitle="There is no account and no analytics. Your progress stays on this device and in your own iCloud."
          />
        </RowGroup>
        {CREDIT_GROUPS.map(({ title, credits }) => (
          <RowGroup key={title} title={title}>
            {credits.map(({ name, attribution }) => (
              <Row key={name} title={name} subtitle={attribution} />
            ))}
          </RowGroup>
        ))}
      </ScrollColumn>
    </Screen>
  );
}

const styles = StyleSheet.create({
  identity: { alignItems: 'center', paddingVertical: SPACE.lg },
  name: { marginTop: SPACE.lg },
});
