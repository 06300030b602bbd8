import { Children, Fragment, isValidElement, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, Switch, View } from 'react-native';
import type { IconName } from '@/constants/icons';
import { SPACE, TARGET } from '@/constants/layout';
import { FIXED } from '@/constants/palette';
import { type Ink, useTheme } from '@/lib/theme';
import { Card, Divider } from './Card';
import { Checkbox, type CheckboxProps } from './Checkbox';
import { Icon, IconTile } from './Icon';
import { Text } from './Text';
import { ToggleTarget } from './ToggleTarget';
import { Touchable } from './Touchable';

export function SectionHeading({ title, children }: { title: string; children?: ReactNode }): ReactElement {
  return (
    <View style={styles.heading}>
      <Text variant="overline" color="muted" role="heading" aria-level={2} style={styles.grow}>
        {title}
      </Text>
      {children}
    </View>
  );
}

interface GroupProps {
  title?: string;
  footer?: string;
  children: ReactNode;
}

/** Rows on one card, with hairlines between them. */
export function RowGroup({ title, footer, children }: GroupProps): ReactElement {
  return (
    <View>
      {title !== undefined && <SectionHeading title={title} />}
      <Card flush>
        {Children.toArray(children).map((row, index) => (
          <Fragment key={isValidElement(row) ? row.key : index}>
            {index > 0 && <Divider />}
            {row}
          </Fragment>
        ))}
      </Card>
      {footer !== undefined && (
        <Text variant="caption" color="muted" style={styles.footer}>
          {footer}
        </Text>
      )}
    </View>
  );
}

interface RowProps {
  label: string;
  /** The current value or an explanation, beneath the label. */
  detail?: string;
  icon?: IconName;
  iconColor?: Ink;
  /** In place of an icon: a route shield, a thumbnail. */
  leading?: ReactNode;
}

/** A row that does nothing itself; its children sit at the far end. */
export function Row({
  label,
  detail,
  icon,
  iconColor,
  leading,
  children,
}: RowProps & { children?: ReactNode }): ReactElement {
  return (
    <View style={styles.row}>
      {icon ? <IconTile name={icon} color={iconColor} /> : leading}
      <View style={styles.grow}>
        <Text variant="strong">{label}</Text>
        {detail ? (
          <Text variant="caption" color="muted">
            {detail}
          </Text>
        ) : null}
      </View>
      {children}
    </View>
  );
}

const spoken = ({ label, detail }: RowProps): string => (detail ? `${label}, ${detail}` : label);

interface MenuRowProps extends RowProps {
  onPress: () => void;
  /** Makes it one of a set of choices, with a check mark in place of the chevron. */
  selected?: boolean;
  disabled?: boolean;
  /** Before the chevron: a badge. */
  children?: ReactNode;
}

export function MenuRow({ onPress, selected, disabled, children, ...row }: MenuRowProps): ReactElement {
  return (
    <Touchable label={spoken(row)} onPress={onPress} selected={selected} disabled={disabled}>
      <Row {...row}>
        {children !== undefined && <View>{children}</View>}
        {selected === undefined && <Icon name="forward" size={18} color="muted" />}
        {selected && <Icon name="check" color="accent" />}
      </Row>
    </Touchable>
  );
}

type ToggleProps = RowProps & CheckboxProps;

export function SwitchRow({ value, onChange, disabled, ...row }: ToggleProps): ReactElement {
  const { colors } = useTheme();
  return (
    <ToggleTarget role="switch" label={spoken(row)} value={value} onChange={onChange} disabled={disabled}>
      <Row {...row}>
        <Switch
          value={value}
          onValueChange={onChange}
          disabled={disabled}
          trackColor={{ true: colors.accent, false: colors.outline }}
          thumbColor={FIXED.white}
          // The web's switch has its own prop for the thumb when on, and is otherwise teal.
          {...{ activeThumbColor: FIXED.white }}
        />
      </Row>
    </ToggleTarget>
  );
}

export function CheckboxRow({ value, onChange, disabled, ...row }: ToggleProps): ReactElement {
  return (
    <ToggleTarget role="checkbox" label={spoken(row)} value={value} onChange={onChange} disabled={disabled}>
      <Row {...row}>
        <Checkbox value={value} onChange={onChange} disabled={disabled} />
      </Row>
    </ToggleTarget>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    paddingHorizontal: SPACE.xs,
    paddingVertical: SPACE.sm,
  },
  grow: { flex: 1 },
  footer: { paddingHorizontal: SPACE.xs, paddingTop: SPACE.sm },
  row: {
    minHeight: TARGET + SPACE.sm,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.md - SPACE.xxs,
  },
});
