import type { ReactElement, ReactNode } from 'react';
import {
  KeyboardAvoidingView,
  Modal,
  Pressable,
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { COLUMN, RADIUS, SPACE } from '@/constants/layout';
import { FIXED } from '@/constants/palette';
import { themedStyles } from '@/lib/theme';
import { Button, IconButton } from './Button';
import { Text } from './Text';

interface Props {
  visible: boolean;
  title: string;
  onClose: () => void;
  /** The content scrolls by itself, as a `List` does, so the sheet gives it a tall, unpadded box. */
  tall?: boolean;
  children: ReactNode;
}

/** Rises from the bottom on a phone, and is a centred dialog on a wide window. */
export function Sheet({ visible, title, onClose, tall, children }: Props): ReactElement | null {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const wide = useWindowDimensions().width > COLUMN;
  const still = useReducedMotion();
  if (!visible) return null;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType={still ? 'none' : 'fade'}
      onRequestClose={onClose}
      aria-label={title}
    >
      <KeyboardAvoidingView behavior="padding" style={[styles.scrim, wide && styles.centered]}>
        <View
          style={[styles.sheet, wide && styles.dialog, tall && styles.tall, { paddingBottom: insets.bottom }]}
        >
          <View style={styles.header}>
            <Text variant="heading" role="heading" aria-level={2} style={styles.grow}>
              {title}
            </Text>
            <IconButton icon="close" color="muted" label="Close" onPress={onClose} />
          </View>
          {tall ? (
            <View style={styles.grow}>{children}</View>
          ) : (
            <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.body}>
              {children}
            </ScrollView>
          )}
        </View>
        <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
      </KeyboardAvoidingView>
    </Modal>
  );
}

interface ConfirmProps {
  visible: boolean;
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
  onConfirm: () => void;
  onCancel: () => void;
}

export function ConfirmDialog(props: ConfirmProps): ReactElement {
  const {
    visible,
    title,
    message,
    confirmLabel,
    cancelLabel = 'Cancel',
    destructive,
    onConfirm,
    onCancel,
  } = props;
  return (
    <Sheet visible={visible} title={title} onClose={onCancel}>
      <Text>{message}</Text>
      <Button label={confirmLabel} variant={destructive ? 'danger' : 'primary'} onPress={onConfirm} />
      <Button label={cancelLabel} variant="secondary" onPress={onCancel} />
    </Sheet>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  scrim: { flex: 1, alignItems: 'center', justifyContent: 'flex-end', backgroundColor: FIXED.scrim },
  centered: { justifyContent: 'center' },
  sheet: {
    zIndex: 1,
    width: '100%',
    maxHeight: '88%',
    borderTopLeftRadius: RADIUS.lg,
    borderTopRightRadius: RADIUS.lg,
    borderCurve: 'continuous',
    borderWidth: StyleSheet.hairlineWidth,
    borderColor: colors.hairline,
    overflow: 'hidden',
    backgroundColor: colors.bar,
  },
  dialog: { maxWidth: 480, borderRadius: RADIUS.lg },
  tall: { height: '88%' },
  header: { flexDirection: 'row', alignItems: 'center', padding: SPACE.sm, paddingLeft: SPACE.lg },
  grow: { flex: 1 },
  body: { gap: SPACE.md, padding: SPACE.lg, paddingTop: SPACE.xs },
}));
