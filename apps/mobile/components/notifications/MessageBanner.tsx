import type { Message } from '@roads/core';
import { type ReactElement, useEffect } from 'react';
import { AccessibilityInfo, Platform, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton, IconTile, Overlay, Text, Touchable } from '@/components/ui';
import { RADIUS, SPACE } from '@/constants/layout';
import { FIXED } from '@/constants/palette';
import { useBanner } from '@/lib/push/receive';
import { themedStyles } from '@/lib/theme';
import { lookOfMessage } from './message-look';

const SHOWN_FOR = 12_000;

const dismiss = (): void => useBanner.setState({ message: null });

export function MessageBanner({ onOpen }: { onOpen: (message: Message) => void }): ReactElement | null {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const message = useBanner((banner) => banner.message);

  useEffect(() => {
    if (!message) return;
    if (Platform.OS === 'ios')
      AccessibilityInfo.announceForAccessibility(`${message.title}. ${message.body}`);
    const timer = setTimeout(dismiss, SHOWN_FOR);
    return () => clearTimeout(timer);
  }, [message]);

  if (!message) return null;
  const { icon, hue } = lookOfMessage(message);
  return (
    <Overlay>
      <View style={[styles.place, { marginTop: top }]}>
        <View role="alert" aria-live="assertive" style={styles.banner}>
          <Touchable
            label={`${message.title}. ${message.body}`}
            style={styles.message}
            onPress={() => {
              dismiss();
              onOpen(message);
            }}
          >
            <IconTile name={icon} color={hue} />
            <View style={styles.words}>
              <Text variant="strong" numberOfLines={2}>
                {message.title}
              </Text>
              <Text variant="caption" numberOfLines={3}>
                {message.body}
              </Text>
            </View>
          </Touchable>
          <IconButton icon="close" color="muted" label="Dismiss" onPress={dismiss} />
        </View>
      </View>
    </Overlay>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  place: { padding: SPACE.sm, alignItems: 'center', pointerEvents: 'box-none' },
  banner: {
    width: '100%',
    maxWidth: 480,
    flexDirection: 'row',
    borderRadius: RADIUS.lg,
    borderCurve: 'continuous',
    borderWidth: 1,
    borderColor: colors.hairline,
    overflow: 'hidden',
    backgroundColor: colors.raised,
    boxShadow: FIXED.shadow,
  },
  message: { flex: 1, flexDirection: 'row', gap: SPACE.md, padding: SPACE.md, paddingRight: 0 },
  words: { flex: 1 },
}));
