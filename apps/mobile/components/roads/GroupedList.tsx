import { type ReactElement, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, List, Text } from '@/components/ui';
import { RADIUS, SPACE } from '@/constants/layout';
import type { Look } from '@/constants/looks';
import { themedStyles } from '@/lib/theme';

export interface Group<T> {
  title: string;
  rows: readonly T[];
  /** What the heading counts, where that isn't the rows; null for no count. */
  count?: number | null;
  look?: Pick<Look, 'icon' | 'hue'>;
  /** Said under the heading. A group with a note is shown even when it has no rows. */
  note?: string;
}

type Line<T> = { key: string; group: Group<T> } & ({ index: null } | { index: number; row: T });

interface Props<T> {
  groups: Group<T>[];
  keyOf: (row: T) => string;
  renderRow: (row: T) => ReactElement;
  /** Rows of one kind recycle each other. The kind `card` draws its own card; others share their group's. */
  kindOf?: (row: T) => string;
  header?: ReactElement;
  footer?: ReactElement;
  empty?: ReactElement;
  onRefresh: () => unknown;
}

function Heading({ group }: { group: Group<unknown> }): ReactElement {
  const styles = useStyles();
  const { title, look, note, count = group.rows.length } = group;
  return (
    <View style={styles.heading}>
      <View style={styles.headingLine}>
        {look && <Icon name={look.icon} size={16} color={look.hue} />}
        <Text
          variant="overline"
          color={look?.hue ?? 'muted'}
          role="heading"
          aria-level={2}
          style={styles.title}
        >
          {title}
        </Text>
        {count ? (
          <Text variant="overline" color="muted" tabular>
            {count}
          </Text>
        ) : null}
      </View>
      {note ? (
        <Text variant="caption" color="muted">
          {note}
        </Text>
      ) : null}
    </View>
  );
}

/** A recycling list of headed groups, each drawn as one card of rows. */
export function GroupedList<T>(props: Props<T>): ReactElement {
  const { groups, keyOf, renderRow, kindOf, header, footer, empty, onRefresh } = props;
  const styles = useStyles();
  const lines = useMemo(
    () =>
      groups
        .filter(({ rows, note }) => rows.length > 0 || note)
        .flatMap((group): Line<T>[] => [
          { key: group.title, group, index: null },
          ...group.rows.map((row, index) => ({ key: `${group.title} ${keyOf(row)}`, group, index, row })),
        ]),
    [groups, keyOf],
  );
  const kindOfLine = (line: Line<T>): string =>
    line.index === null ? 'heading' : (kindOf?.(line.row) ?? 'row');

  function renderLine({ item }: { item: Line<T> }): ReactElement {
    if (item.index === null) return <Heading group={item.group} />;
    if (kindOfLine(item) === 'card') return renderRow(item.row);
    const isLast = item.index === item.group.rows.length - 1;
    return (
      <View style={[styles.row, item.index === 0 ? styles.first : styles.later, isLast && styles.last]}>
        {renderRow(item.row)}
      </View>
    );
  }

  return (
    <List
      data={lines}
      keyExtractor={({ key }) => key}
      getItemType={kindOfLine}
      renderItem={renderLine}
      ListHeaderComponent={header}
      ListFooterComponent={footer}
      ListEmptyComponent={empty}
      onRefresh={onRefresh}
    />
  );
}

const useStyles = themedStyles(({ colors }) => ({
  heading: { gap: SPACE.xs, paddingHorizontal: SPACE.xs, paddingTop: SPACE.lg, paddingBottom: SPACE.sm },
  headingLine: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
  title: { flex: 1 },
  row: { backgroundColor: colors.card, overflow: 'hidden', borderCurve: 'continuous' },
  first: { borderTopLeftRadius: RADIUS.md, borderTopRightRadius: RADIUS.md },
  later: { borderTopWidth: StyleSheet.hairlineWidth, borderTopColor: colors.hairline },
  last: { borderBottomLeftRadius: RADIUS.md, borderBottomRightRadius: RADIUS.md },
}));
