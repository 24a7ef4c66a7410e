import type { ReactNode } from 'react';

import { TabScreen } from '@/components/ui/TabScreen';

export function LexiconScreen(): ReactNode {
  return <TabScreen title="Lexicon">{null}</TabScreen>;
}
