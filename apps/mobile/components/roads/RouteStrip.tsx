import { compareConditions, type Condition, TYPE_WORDS } from '@roads/core';
import type { ReactElement } from 'react';
import { type DimensionValue, View } from 'react-native';
import { Icon, Text } from '@/components/ui';
import { RADIUS, SPACE } from '@/constants/layout';
import { CONDITION_LOOKS, TYPE_LOOKS } from '@/constants/looks';
import { FIXED, HUES } from '@/constants/palette';
import type { StripLayout } from '@/lib/roads/strip';
import { plural } from '@/lib/roads/summary';
import { themedStyles, useTheme } from '@/lib/theme';

const PIN = 26;
const ROAD = 20;
/** A band this wide has room for its icon on the narrowest phone. */
const ICON_ROOM = 0.07;

const percent = (share: number): DimensionValue => `${share * 100}%`;

function spoken({ endNames, pins }: StripLayout, conditions: Condition[]): string {
  const [from, to] = endNames;
  const marks = [...new Set(pins.map(({ type }) => TYPE_WORDS[type]))];
  const all = [...conditions.map((condition) => CONDITION_LOOKS[condition].word), ...marks].join(', ');
  return `Diagram of the road from ${from} to ${to}: ${all.toLowerCase() || 'no reports'}. Each is listed below.`;
}

/** The road from end to end, colored by its conditions, with its incidents pinned above it. */
export function RouteStrip({ layout }: { layout: StripLayout }): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const { bands, pins, endNames, unplaced, hasGaps } = layout;
  const conditions = [...new Set(bands.map(({ condition }) => condition))].sort(compareConditions);
  return (
    <View accessible role="img" aria-label={spoken(layout, conditions)} style={styles.figure}>
      {pins.length > 0 && (
        <View style={styles.pins}>
          {pins.map(({ at, type, count }) => (
            <View key={at} style={[styles.pin, { left: percent(at) }]}>
              <View style={[styles.head, { backgroundColor: HUES[TYPE_LOOKS[type].hue].light }]}>
                <Icon name={TYPE_LOOKS[type].icon} size={14} fixedColor={FIXED.white} />
              </View>
              <View style={styles.stem} />
              {count > 1 && (
                <Text variant="overline" allowFontScaling={false} style={styles.count}>
                  {count}
                </Text>
              )}
            </View>
          ))}
        </View>
      )}
      <View style={styles.road}>
        <View style={styles.bare} />
        {bands.map(({ from, to, condition }) => {
          const { hue, icon } = CONDITION_LOOKS[condition];
          const place = { left: percent(from), width: percent(to - from), backgroundColor: colors[hue] };
          return (
            <View key={from} style={[styles.band, place]}>
              {to - from >= ICON_ROOM && <Icon name={icon} size={14} color="onFill" />}
            </View>
          );
        })}
      </View>
      <View style={styles.ends}>
        <Text variant="caption" numberOfLines={2} style={styles.end}>
          {endNames[0]}
        </Text>
        <Text variant="caption" numberOfLines={2} style={[styles.end, styles.farEnd]}>
          {endNames[1]}
        </Text>
      </View>
      <View style={styles.legend}>
        {conditions.map((condition) => {
          const { word, icon, hue } = CONDITION_LOOKS[condition];
          return (
            <View key={condition} style={styles.key}>
              <Icon name={icon} size={14} color={hue} />
              <Text variant="caption" color={hue}>
                {word}
              </Text>
            </View>
          );
        })}
        {hasGaps && (
          <View style={styles.key}>
            <View style={styles.blank} />
            <Text variant="caption" color="muted">
              No surface report
            </Text>
          </View>
        )}
        {unplaced > 0 && (
          <Text variant="caption" color="muted">
            {`${plural(unplaced, 'report')} with no position`}
          </Text>
        )}
      </View>
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => {
  const bare = { borderWidth: 1, borderStyle: 'dashed', borderColor: colors.outline } as const;
  return {
    figure: { marginTop: SPACE.xs },
    pins: { height: PIN + SPACE.sm },
    pin: { position: 'absolute', top: 0, bottom: 0, width: PIN, marginLeft: -PIN / 2, alignItems: 'center' },
    head: {
      width: PIN,
      height: PIN,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: RADIUS.pill,
      borderWidth: 2,
      borderColor: FIXED.white,
    },
    stem: { flex: 1, width: 2, backgroundColor: colors.outline },
    count: {
      position: 'absolute',
      top: -SPACE.sm,
      right: -SPACE.xs,
      minWidth: 15,
      paddingHorizontal: SPACE.xxs,
      borderRadius: RADIUS.pill,
      overflow: 'hidden',
      textAlign: 'center',
      letterSpacing: 0,
      color: colors.page,
      backgroundColor: colors.text,
    },
    road: { height: ROAD, borderRadius: RADIUS.sm, overflow: 'hidden', backgroundColor: colors.raised },
    band: { position: 'absolute', top: 0, bottom: 0, alignItems: 'center', justifyContent: 'center' },
    ends: { flexDirection: 'row', gap: SPACE.lg, marginTop: SPACE.xs },
    end: { flex: 1 },
    farEnd: { textAlign: 'right' },
    legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACE.md, marginTop: SPACE.sm },
    key: { flexDirection: 'row', alignItems: 'center', gap: SPACE.xs },
    blank: { width: 14, height: 10, ...bare },
    bare: { position: 'absolute', inset: 0, borderRadius: RADIUS.sm, ...bare },
  };
});
