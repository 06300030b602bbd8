import { type RouteSystem, splitRouteId } from '@roads/core';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { FIXED } from '@/constants/palette';
import { useTheme } from '@/lib/theme';
import { IconTile } from './Icon';
import { Text } from './Text';

/** Outlines on a 40 by 40 grid. */
const SHAPES: Record<RouteSystem, string> = {
  I: 'M5 3Q12.5 6 20 3Q27.5 6 35 3C42 17 38 32 20 39C2 32 -2 17 5 3Z',
  US: 'M7 2Q13.5 6 20 2Q26.5 6 33 2L38 8C34 14 38 18 38 25C38 35 26 33 20 39C14 33 2 35 2 25C2 18 6 14 2 8Z',
  SR: 'M9 4H31Q38 4 38 11V29Q38 36 31 36H9Q2 36 2 29V11Q2 4 9 4Z',
};
const INTERSTATE_CROWN = 'M5 3Q12.5 6 20 3Q27.5 6 35 3Q37 7 37.7 11H2.3Q3 7 5 3Z';

interface Props {
  /** Null for a local road, which has no shield. */
  routeId: string | null;
  size?: number;
}

/** The route's road sign. It is decoration: name the road in words beside it. */
export function RouteShield({ routeId, size = 36 }: Props): ReactElement {
  const { colors } = useTheme();
  if (routeId === null) return <IconTile name="road" size={size} color="gray" />;
  const { system, number } = splitRouteId(routeId);
  const interstate = system === 'I';
  const fontSize = size * Math.min(0.44, 1.08 / number.length);
  return (
    <View aria-hidden style={[styles.shield, { width: size, height: size }]}>
      <Svg viewBox="0 0 40 40" width={size} height={size} style={StyleSheet.absoluteFill}>
        <Path
          d={SHAPES[system]}
          fill={interstate ? FIXED.interstateBlue : FIXED.white}
          stroke={colors.outline}
        />
        {interstate && <Path d={INTERSTATE_CROWN} fill={FIXED.closedSign} />}
      </Svg>
      <Text
        variant="title"
        allowFontScaling={false}
        style={{
          fontSize,
          lineHeight: size,
          marginTop: interstate ? size * 0.08 : 0,
          color: interstate ? FIXED.white : FIXED.black,
        }}
      >
        {number}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({ shield: { alignItems: 'center', justifyContent: 'center' } });
