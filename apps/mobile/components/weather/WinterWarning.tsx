import type { ReactElement } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';
import { Icon, Text, Touchable } from '@/components/ui';
import { RADIUS, SPACE, TARGET } from '@/constants/layout';
import { useTimeView } from '@/lib/clock';
import { useFeed, useRegion } from '@/lib/feeds';
import { themedStyles, tint } from '@/lib/theme';
import { alertSpan, winterWarnings } from '@/lib/weather/alerts';
import { openAlert, openWeather } from './open';

interface Props {
  /** The region on show, unless given. */
  regionId?: string;
  style?: StyleProp<ViewStyle>;
}

/** The region's gravest winter warning, and the way to any others. Nothing when there is none. */
export function WinterWarning({ regionId, style }: Props): ReactElement | null {
  const styles = useStyles();
  const region = useRegion(regionId);
  const view = useTimeView(region?.timeZone);
  const [warning, ...others] = winterWarnings(useFeed('weather-alerts', regionId).rows ?? [], view.now);
  if (!warning) return null;
  const span = alertSpan(warning, view);
  return (
    <View style={[styles.banner, style]}>
      <Touchable
        label={`${warning.event} for ${warning.areaDesc}. ${span}`}
        onPress={() => openAlert(warning.id)}
        style={styles.warning}
      >
        <Icon name="weather" color="red" />
        <View style={styles.words}>
          <Text variant="label">{warning.event}</Text>
          <Text variant="caption" numberOfLines={2}>{`${span} · ${warning.areaDesc}`}</Text>
        </View>
        {others.length === 0 && <Icon name="forward" size={18} color="muted" />}
      </Touchable>
      {others.length > 0 && (
        <Touchable
          label={`${others.length} more winter ${others.length === 1 ? 'warning' : 'warnings'}`}
          onPress={openWeather}
          style={styles.more}
        >
          <Text variant="label">{`+${others.length}`}</Text>
          <Text variant="caption">more</Text>
        </Touchable>
      )}
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  banner: {
    flexDirection: 'row',
    borderRadius: RADIUS.md,
    borderCurve: 'continuous',
    overflow: 'hidden',
    backgroundColor: tint(colors.red),
  },
  warning: {
    flex: 1,
    minHeight: TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.sm,
  },
  words: { flex: 1 },
  more: {
    minWidth: TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACE.md,
    borderLeftWidth: 1,
    borderLeftColor: colors.hairline,
  },
}));
