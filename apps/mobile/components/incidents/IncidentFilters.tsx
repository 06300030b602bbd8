import type { IncidentType } from '@roads/core';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Chip, ChipRow, FigureTile, SearchField } from '@/components/ui';
import { SPACE } from '@/constants/layout';
import { TYPE_LOOKS } from '@/constants/looks';
import { toggleType, type TypeCounts, useFilters } from '@/lib/incidents/filters';

const TILES: [IncidentType, string][] = [
  ['closure', 'Closures'],
  ['chain_control', 'Chains'],
  ['collision', 'Collisions'],
];
const TYPES = Object.keys(TYPE_LOOKS) as IncidentType[];

interface Props {
  /** Undefined until the feed is known: a failure is never a row of zeros. */
  counts: TypeCounts | undefined;
  trackedCount: number;
}

export function IncidentFilters({ counts, trackedCount }: Props): ReactElement {
  const { query, types, trackedOnly, sort } = useFilters();
  return (
    <View style={styles.filters}>
      <ChipRow label="At a glance" bleed>
        {TILES.map(([type, label]) => (
          <FigureTile
            key={type}
            label={label}
            value={counts?.[type] ?? '–'}
            icon={TYPE_LOOKS[type].icon}
            color={TYPE_LOOKS[type].hue}
            selected={types.includes(type)}
            onPress={() => toggleType(type)}
          />
        ))}
        <FigureTile
          label="Tracked"
          value={trackedCount}
          icon="starFilled"
          color="accent"
          selected={trackedOnly}
          onPress={() => useFilters.setState({ trackedOnly: !trackedOnly })}
        />
      </ChipRow>
      <View style={styles.search}>
        <SearchField
          label="Search by route or place"
          placeholder="Route or place"
          value={query}
          onChangeText={(text) => useFilters.setState({ query: text })}
          style={styles.grow}
        />
        <Chip
          icon="sort"
          label="Worst first"
          selected={sort === 'severity'}
          onPress={() => useFilters.setState({ sort: sort === 'newest' ? 'severity' : 'newest' })}
        />
      </View>
      <ChipRow label="Filter by type" bleed>
        <Chip label="All" selected={types.length === 0} onPress={() => useFilters.setState({ types: [] })} />
        {TYPES.map((type) => (
          <Chip
            key={type}
            label={TYPE_LOOKS[type].word}
            icon={TYPE_LOOKS[type].icon}
            iconColor={TYPE_LOOKS[type].hue}
            count={counts?.[type]}
            selected={types.includes(type)}
            onPress={() => toggleType(type)}
          />
        ))}
      </ChipRow>
    </View>
  );
}

const styles = StyleSheet.create({
  filters: { gap: SPACE.sm },
  search: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
  grow: { flex: 1 },
});
