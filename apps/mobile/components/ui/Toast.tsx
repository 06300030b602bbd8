import { type ReactElement, useEffect } from 'react';
import { AccessibilityInfo, Platform, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { RADIUS, SPACE } from '@/constants/layout';
import { FIXED } from '@/constants/palette';
import { themedStyles } from '@/lib/theme';
import { useToast } from '@/lib/toast';
import { Text } from './Text';

const SHOWN_FOR = 5000;
const ABOVE_TAB_BAR = 72;

export function ToastHost(): ReactElement {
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

  return (
    <View aria-live="polite" style={[styles.host, { bottom: bottom + ABOVE_TAB_BAR }]}>
      {toast && (
        <View style={styles.toast}>
          <Text color="onFill">{toast.message}</Text>
        </View>
      )}
    </View>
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
