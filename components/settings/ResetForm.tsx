import Cloud from 'lucide-react-native/icons/cloud';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { useState, type ReactNode } from 'react';
import { TextInput, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { ErrorBanner } from '@/components/ui/ErrorBanner';
import { FooterBar } from '@/components/ui/FooterBar';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { ScrollColumn } from '@/components/ui/ScrollColumn';
import { ThemedText } from '@/components/ui/ThemedText';
import { BUTTON_HEIGHT, CORNER, SPACE } from '@/constants/layout';
import { MAX_FONT_SCALE, TEXT_STYLES } from '@/constants/typography';
import { useColors } from '@/contexts/ThemeContext';
import { createStylesHook } from '@/hooks/createStylesHook';
import type { ResetPreview } from '@/lib/sync/resetPreview';
import { formatCount } from '@/lib/text/numbers';

const CONFIRMATION_WORD = 'RESET';
const CONFIRMATION_LABEL = `Type ${CONFIRMATION_WORD} to confirm`;
const MAX_CONFIRMATION_LENGTH = 20;

const SCOPE_DESCRIPTIONS = {
  allDevices: {
    icon: Cloud,
    title: 'On all your synced devices',
    subtitle:
      'Every iPhone and iPad that syncs with this iCloud account loses its progress the next time it syncs.',
    buttonLabel: 'Reset on all devices',
  },
  thisDevice: {
    icon: Smartphone,
    title: 'On this device only',
    subtitle:
      "This device isn't syncing, so your other devices keep their progress. Anything stored in iCloud comes back here once sync is on.",
    buttonLabel: 'Reset on this device',
  },
};

interface ResetFormProps {
  preview: ResetPreview;
  isResetting: boolean;
  hasError: boolean;
  onReset: () => void;
}

export function ResetForm({ preview, isResetting, hasError, onReset }: ResetFormProps): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const [confirmation, setConfirmation] = useState('');
  const isConfirmed = confirmation.trim().toUpperCase() === CONFIRMATION_WORD;
  const { icon, title, subtitle, buttonLabel } = SCOPE_DESCRIPTIONS[preview.scope];
  return (
    <>
      <ScrollColumn>
        <View style={styles.introduction}>
          <ThemedText role="heading" variant="title">
            Erase {formatCount(preview.cardCount, 'card')} and{' '}
            {formatCount(preview.reviewCount, 'review')}?
          </ThemedText>
          <ThemedText color="textSecondary">
            Every form becomes new again, in both Modern and Ancient, and suspended words return.
            You can&apos;t undo this.
          </ThemedText>
        </View>
        <RowGroup footnote="Your settings and deck filters stay as they are.">
          <Row
            icon={icon}
            title={<ThemedText variant="bodyEmphasis">{title}</ThemedText>}
            subtitle={subtitle}
          />
        </RowGroup>
      </ScrollColumn>
      <FooterBar>
        {hasError && (
          <ErrorBanner message="Couldn't reset, and nothing was erased. Check that your device has free storage." />
        )}
        <ThemedText variant="captionEmphasis" color="textSecondary" style={styles.label}>
          {CONFIRMATION_LABEL}
        </ThemedText>
        <TextInput
          aria-label={CONFIRMATION_LABEL}
          value={confirmation}
          onChangeText={setConfirmation}
          // The learner's current keyboard may be Greek.
          keyboardType="ascii-capable"
          autoCapitalize="characters"
          autoComplete="off"
          autoCorrect={false}
          spellCheck={false}
          returnKeyType="done"
          maxLength={MAX_CONFIRMATION_LENGTH}
          maxFontSizeMultiplier={MAX_FONT_SCALE.content}
          selectionColor={colors.accent}
          style={styles.field}
        />
        <Button
          variant="danger"
          label={buttonLabel}
          disabled={!isConfirmed || isResetting}
          onPress={onReset}
        />
      </FooterBar>
    </>
  );
}

const useStyles = createStylesHook((colors) => ({
  introduction: { paddingHorizontal: SPACE.xs, paddingTop: SPACE.md, gap: SPACE.sm },
  label: { paddingHorizontal: SPACE.xs },
  field: {
    minHeight: BUTTON_HEIGHT,
    paddingHorizontal: SPACE.lg,
    borderWidth: 1,
    borderColor: colors.textTertiary,
    borderRadius: CORNER.button,
    backgroundColor: colors.surface,
    color: colors.textPrimary,
    fontSize: TEXT_STYLES.callout.fontSize,
  },
}));
