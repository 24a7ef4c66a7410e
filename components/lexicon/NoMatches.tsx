import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { ScrollColumn } from '@/components/ui/ScrollColumn';
import { StatusMessage } from '@/components/ui/StatusMessage';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useUpdateSetting } from '@/hooks/useSettings';
import { LANGUAGE_LABELS } from '@/lib/grammar/labels';
import type { SearchOutcome } from '@/lib/lexicon/searchOutcome';

export function NoMatches({ outcome }: { outcome: SearchOutcome }): ReactNode {
  const updateSetting = useUpdateSetting();
  const { language, suggestedLanguage } = outcome;
  const title = `No match in ${LANGUAGE_LABELS[language].full}`;
  useAnnouncement(title);

  return (
    <ScrollColumn>
      {/* This view keeps the message at the top, above the keyboard. */}
      <View>
        {suggestedLanguage ? (
          <StatusMessage
            icon={SearchX}
            title={title}
            message={`There is one in ${LANGUAGE_LABELS[suggestedLanguage].full}.`}
            action={{
              label: `Switch to ${LANGUAGE_LABELS[suggestedLanguage].short}`,
              onPress: () => void updateSetting('activeLang', suggestedLanguage),
            }}
          />
        ) : (
          <StatusMessage
            icon={SearchX}
            title={title}
            message="Try the first few letters, a spelling such as “logos”, an English meaning or a rank such as 500. Accents don't matter."
          />
        )}
      </View>
    </ScrollColumn>
  );
}
