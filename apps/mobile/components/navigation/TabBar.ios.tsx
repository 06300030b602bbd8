import { NativeTabs } from 'expo-router/unstable-native-tabs';
import type { ReactElement } from 'react';
import { ICONS } from '@/constants/icons';
import { useTheme } from '@/lib/theme';
import { TABS } from './tabs';

export function TabBar({ unread }: { unread: number }): ReactElement {
  const { colors } = useTheme();
  return (
    <NativeTabs
      backgroundColor={colors.bar}
      tintColor={colors.accent}
      iconColor={{ default: colors.muted, selected: colors.accent }}
      disableTransparentOnScrollEdge
    >
      {TABS.map(({ name, title, icon }) => (
        <NativeTabs.Trigger key={name} name={name}>
          <NativeTabs.Trigger.Icon sf={ICONS[icon].symbol} />
          <NativeTabs.Trigger.Label>{title}</NativeTabs.Trigger.Label>
          {name === 'more' && unread > 0 && (
            <NativeTabs.Trigger.Badge>{String(unread)}</NativeTabs.Trigger.Badge>
          )}
        </NativeTabs.Trigger>
      ))}
    </NativeTabs>
  );
}
