import type { ReactElement, ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import type { IconName } from '@/constants/icons';
import { RADIUS, SPACE, TARGET } from '@/constants/layout';
import { themedStyles, useTheme } from '@/lib/theme';
import { IconButton } from './Button';
import { Icon } from './Icon';
import { Text } from './Text';

const STATUSES = {
  live: { word: 'Live', color: 'green' },
  stale: { word: 'Stale', color: 'yellow' },
  error: { word: 'Error', color: 'red' },
  loading: { word: 'Loading', color: 'gray' },
} as const;
export type CardStatus = keyof typeof STATUSES;

function StatusPill({ status }: { status: CardStatus }): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const { word, color } = STATUSES[status];
  return (
    <View style={styles.pill}>
      <View style={[styles.dot, { backgroundColor: colors[color] }]} />
      <Text variant="caption" color="muted">
        {word}
      </Text>
    </View>
  );
}

interface Props {
  /** With a title, the card has a header. */
  title?: string;
  icon?: IconName;
  status?: CardStatus;
  onRefresh?: () => void;
  refreshing?: boolean;
  /** Content runs to the card's edges: rows, a map, a picture. */
  flush?: boolean;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function Card({
  title,
  icon,
  status,
  onRefresh,
  refreshing,
  flush,
  style,
  children,
}: Props): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.card, style]}>
      {title !== undefined && (
        <View style={[styles.header, onRefresh && styles.headerWithButton]}>
          {icon && <Icon name={icon} size={18} />}
          <Text variant="strong" role="heading" aria-level={2} style={styles.title}>
            {title}
          </Text>
          {status && <StatusPill status={status} />}
          {onRefresh && (
            <IconButton
              icon="refresh"
              color="muted"
              label={`Refresh ${title}`}
              onPress={onRefresh}
              busy={refreshing}
            />
          )}
        </View>
      )}
      <View style={!flush && styles.body}>{children}</View>
    </View>
  );
}

export function Divider(): ReactElement {
  return <View style={useStyles().divider} />;
}

const useStyles = themedStyles(({ colors }) => ({
  card: {
    backgroundColor: colors.card,
    borderRadius: RADIUS.md,
    borderCurve: 'continuous',
    overflow: 'hidden',
  },
  header: {
    minHeight: TARGET + SPACE.xs,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    paddingHorizontal: SPACE.lg,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderBottomColor: colors.hairline,
  },
  headerWithButton: { paddingRight: SPACE.xs },
  title: { flex: 1, paddingVertical: SPACE.sm },
  body: { padding: SPACE.lg, gap: SPACE.md },
  divider: { height: StyleSheet.hairlineWidth, backgroundColor: colors.hairline },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.xs,
    paddingHorizontal: SPACE.sm,
    paddingVertical: SPACE.xxs,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.raised,
  },
  dot: { width: 6, height: 6, borderRadius: RADIUS.pill },
}));
