import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { IconName } from '@/constants/icons';
import { RADIUS, SPACE } from '@/constants/layout';
import { type Ink, tint, useTheme } from '@/lib/theme';
import { Button } from './Button';
import { Icon, IconTile } from './Icon';
import { Text } from './Text';

export interface Action {
  label: string;
  onPress: () => unknown;
  busy?: boolean;
}

interface Props {
  title: string;
  message?: string;
  icon?: IconName;
  color?: Ink;
  action?: Action;
}

/** Fills the place of content that isn't there, and says what to do next. */
export function EmptyState({
  title,
  message,
  icon = 'search',
  color = 'accent',
  action,
}: Props): ReactElement {
  return (
    <View style={styles.state}>
      <IconTile name={icon} size={56} color={color} />
      <Text variant="heading" center role="status">
        {title}
      </Text>
      {message ? (
        <Text color="muted" center>
          {message}
        </Text>
      ) : null}
      {action && <Button {...action} />}
    </View>
  );
}

export function ErrorState(props: Props): ReactElement {
  return <EmptyState icon="error" color="red" {...props} />;
}

/** A banner in the flow of the page. It is opaque, so it can also float over a map. */
export function Notice({ title, message, icon = 'info', color = 'yellow', action }: Props): ReactElement {
  const { colors } = useTheme();
  return (
    <View role="status" style={[styles.notice, { backgroundColor: colors.card }]}>
      <View style={[styles.noticeRow, { backgroundColor: tint(colors[color]) }]}>
        <Icon name={icon} color={color} />
        <View style={styles.noticeText}>
          <Text variant="strong">{title}</Text>
          {message ? <Text variant="caption">{message}</Text> : null}
        </View>
        {action && <Button variant="plain" {...action} style={styles.noticeAction} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  state: { alignItems: 'center', gap: SPACE.md, paddingHorizontal: SPACE.xl, paddingVertical: SPACE.xxl },
  notice: { borderRadius: RADIUS.md, borderCurve: 'continuous', overflow: 'hidden' },
  noticeRow: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md, paddingHorizontal: SPACE.md },
  noticeText: { flex: 1, paddingVertical: SPACE.md - SPACE.xxs },
  noticeAction: { maxWidth: '40%', marginRight: -SPACE.sm },
});
