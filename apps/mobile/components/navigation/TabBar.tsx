import { Tabs } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon } from '@/components/ui';
import { FONTS } from '@/constants/type';
import { useTheme } from '@/lib/theme';
import { TABS } from './tabs';

const HEIGHT = 58;

export function TabBar({ unread }: { unread: number }): ReactElement {
  const { colors } = useTheme();
  const { bottom } = useSafeAreaInsets();
  return (
    <Tabs
      screenOptions={{
        headerShown: false,
        tabBarActiveTintColor: colors.accent,
        tabBarInactiveTintColor: colors.muted,
        tabBarStyle: {
          height: HEIGHT + bottom,
          backgroundColor: colors.bar,
          borderTopColor: colors.hairline,
        },
        tabBarLabelStyle: { fontFamily: FONTS.semibold, fontSize: 11, lineHeight: 15 },
        tabBarBadgeStyle: {
          backgroundColor: colors.accent,
          color: colors.onFill,
          fontFamily: FONTS.bold,
          fontSize: 11,
        },
      }}
    >
      {TABS.map(({ name, title, icon }) => {
        const badge = name === 'more' && unread > 0 ? unread : undefined;
        return (
          <Tabs.Screen
            key={name}
            name={name}
            options={{
              title,
              tabBarBadge: badge,
              tabBarAccessibilityLabel: badge ? `${title}, ${badge} unread` : title,
              tabBarIcon: ({ focused }) => (
                <Icon name={icon} size={24} color={focused ? 'accent' : 'muted'} />
              ),
            }}
          />
        );
      })}
    </Tabs>
  );
}
