import { Tabs } from 'expo-router/js-tabs';
import BookOpen from 'lucide-react-native/icons/book-open';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import Layers from 'lucide-react-native/icons/layers';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useLemmaPage } from '@/components/lexicon/useLemmaPage';
import { Icon } from '@/components/ui/Icon';
import { TEXT_STYLES } from '@/constants/typography';
import { useColors } from '@/contexts/ThemeContext';
import { useSetting } from '@/hooks/useSettings';

import { wrapInErrorBoundary } from './CrashScreen';

/** The default height clips the descenders of the labels. */
const TAB_BAR_HEIGHT = 54;

const TABS = [
  { name: 'index', title: 'Study', icon: GraduationCap },
  { name: 'decks', title: 'Decks', icon: Layers },
  { name: 'lexicon', title: 'Lexicon', icon: BookOpen },
  { name: 'settings', title: 'Settings', icon: Settings },
];

export function MainTabs(): ReactNode {
  const colors = useColors();
  const { bottom } = useSafeAreaInsets();
  // With its first page in the cache, the Lexicon has rows in its first frame.
  useLemmaPage(useSetting('activeLang'), 0);

  return (
    <Tabs
      screenLayout={wrapInErrorBoundary}
      screenOptions={{
        headerShown: false,
        tabBarActiveTintColor: colors.accent,
        tabBarInactiveTintColor: colors.textSecondary,
        tabBarLabelPosition: 'below-icon',
        tabBarLabelStyle: { ...TEXT_STYLES.small, fontFamily: 'System' },
        tabBarStyle: {
          height: TAB_BAR_HEIGHT + bottom,
          backgroundColor: colors.surface,
          borderTopColor: colors.border,
        },
      }}
    >
      {TABS.map(({ name, title, icon }) => (
        <Tabs.Screen
          key={name}
          name={name}
          options={{
            title,
            tabBarIcon: ({ focused }) => (
              <Icon glyph={icon} size="bar" color={focused ? 'accent' : 'textSecondary'} />
            ),
          }}
        />
      ))}
    </Tabs>
  );
}
