import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';
import { RADIUS, SPACE } from '@/constants/layout';
import { themedStyles } from '@/lib/theme';

const PULSE = {
  animationName: { from: { opacity: 1 }, to: { opacity: 0.45 } },
  animationDuration: 900,
  animationDirection: 'alternate',
  animationIterationCount: 'infinite',
} as const;

interface Props {
  /** What is on its way: "Loading incidents". */
  label?: string;
  count?: number;
  height?: number;
}

/** Blocks in the shape of what is loading. */
export function Skeleton({ label = 'Loading', count = 1, height = 96 }: Props): ReactElement {
  const styles = useStyles();
  const still = useReducedMotion();
  return (
    <View accessible role="progressbar" aria-label={label}>
      <Animated.View style={[styles.stack, !still && PULSE]}>
        {Array.from({ length: count }, (_, index) => (
          <View key={index} style={[styles.block, { height }]} />
        ))}
      </Animated.View>
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  stack: { gap: SPACE.sm },
  block: { borderRadius: RADIUS.md, borderCurve: 'continuous', backgroundColor: colors.raised },
}));
