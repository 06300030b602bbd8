import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, Text } from '@/components/ui';
import { RADIUS, SPACE, TARGET } from '@/constants/layout';
import { FIXED, HUES } from '@/constants/palette';
import type { Face } from '@/lib/map/marks';
import { useTheme } from '@/lib/theme';

interface Props extends Face {
  count?: number;
  chosen?: boolean;
}

const SIDES = { incidents: 28, conditions: 26, plows: 24, cameras: 22 };
const CLOSED_SIDE = 36;

const countWords = (count: number): string => (count > 999 ? `${Math.floor(count / 1000)}k+` : String(count));

function Pin({ layer, icon, hue, closed, heading, count = 1, chosen }: Props): ReactElement {
  const { colors } = useTheme();
  const side = closed ? CLOSED_SIDE : SIDES[layer];
  const isPlow = layer === 'plows';
  const fill = isPlow ? FIXED.white : closed ? FIXED.closedSign : HUES[hue].light;
  const ink = isPlow ? FIXED.black : FIXED.white;
  const isSquare = layer === 'cameras' || layer === 'conditions';
  return (
    <View aria-hidden style={[styles.box, chosen && { backgroundColor: colors.accent }]}>
      {typeof heading === 'number' && (
        <View style={[styles.compass, { transform: [{ rotate: `${heading}deg` }] }]}>
          <View style={[styles.pointer, { borderBottomColor: colors.text }]} />
        </View>
      )}
      <View
        style={[
          styles.disc,
          isSquare && styles.square,
          { width: side, height: side, backgroundColor: fill, borderColor: ink },
        ]}
      >
        <Icon name={icon} size={Math.round(side * (closed ? 0.66 : 0.58))} fixedColor={ink} />
      </View>
      {count > 1 && (
        <View style={styles.count}>
          <Text variant="overline" allowFontScaling={false} numberOfLines={1} style={styles.digits}>
            {countWords(count)}
          </Text>
        </View>
      )}
    </View>
  );
}

/** A pin, in a box as large as a thumb. A cluster adds its count. */
export const PinFace = memo(Pin);

export function TravelerDot(): ReactElement {
  return (
    <View style={[styles.box, styles.halo]}>
      <View style={[styles.disc, styles.traveler]} />
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    width: TARGET,
    height: TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
  disc: { alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.pill, borderWidth: 2 },
  square: { borderRadius: RADIUS.sm, borderWidth: 1.5 },
  compass: { position: 'absolute', inset: 0, alignItems: 'center' },
  pointer: {
    marginTop: SPACE.xxs,
    borderBottomWidth: 9,
    borderLeftWidth: 6,
    borderRightWidth: 6,
    borderLeftColor: 'transparent',
    borderRightColor: 'transparent',
  },
  count: {
    position: 'absolute',
    top: 0,
    right: 0,
    minWidth: 17,
    alignItems: 'center',
    paddingHorizontal: SPACE.xs - 1,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderColor: FIXED.scrim,
    backgroundColor: FIXED.white,
  },
  digits: { color: FIXED.black, letterSpacing: 0, textTransform: 'none' },
  halo: { backgroundColor: `${HUES.blue.dark}55` },
  traveler: {
    width: 18,
    height: 18,
    borderWidth: 3,
    borderColor: FIXED.white,
    backgroundColor: HUES.blue.light,
  },
});
