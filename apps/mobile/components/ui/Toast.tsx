import { type ReactElement, useEffect } from 'react';
import { AccessibilityInfo, Platform, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { RADIUS, SPACE } from '@/constants/layout';
import { FIXED } from '@/constants/palette';
import { themedStyles } from '@/lib/theme';
import { useToast } from '@/lib/toast';
import { Overlay } from './Overlay';
import { Text } from './Text';

const SHOWN_FOR = 5000;
const ABOVE_TAB_BAR = 72;

export function ToastHost(): ReactElement | null {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const toast = useToast((state) => state.toast);

  useEffect(() => {
    if (!toast) return;
    // iOS has no live regions.
    if (Platform.OS === 'ios') AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(() => useToast.setState({ toast: null }), SHOWN_FOR);
    return () => clearTimeout(timer);
  }, [toast]);

  // On iOS an overlay covers only what was there before it. Elsewhere a live region must precede its words.
  if (Platform.OS === 'ios' && !toast) return null;
  return (
    <Overlay>
      <View aria-live="polite" style={[styles.host, { bottom: bottom + ABOVE_TAB_BAR }]}>
        {toast && (
          <View style={styles.toast}>
            <Text color="onFill">{toast.message}</Text>
          </View>
        )}
      </View>
    </Overlay>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  host: {
    position: 'absolute',
    left: SPACE.lg,
    right: SPACE.lg,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  toast: {
    maxWidth: 480,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.md,
    borderRadius: RADIUS.md,
    backgroundColor: colors.text,
    boxShadow: FIXED.shadow,
  },
}));
