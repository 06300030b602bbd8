import { regionOf } from '@roads/core';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Chip, ChipRow, RouteShield, Text, Touchable } from '@/components/ui';
import { COLUMN, RADIUS, SPACE } from '@/constants/layout';
import { useTimeView } from '@/lib/clock';
import { closedFirst, reportOn, useRoadFeeds } from '@/lib/roads/feeds';
import { spokenSummary, summarize } from '@/lib/roads/summary';
import { type MyRoute, useMyRoutes } from '@/lib/stores/my-routes';
import { useSettings } from '@/lib/stores/settings';
import { themedStyles, useTheme } from '@/lib/theme';
import { openRoute } from './open';
import { SummaryLine } from './SummaryLine';

const MOST_SHOWN = 8;
const CARD_WIDTH = 300;

function Cards({ routes }: { routes: MyRoute[] }): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const feeds = useRoadFeeds();
  const view = useTimeView();
  const room = Math.min(useWindowDimensions().width, COLUMN) - 2 * SPACE.lg;
  const width = routes.length === 1 ? room : Math.min(CARD_WIDTH, room - SPACE.xl);
  const shown = closedFirst(routes, feeds).slice(0, MOST_SHOWN);
  return (
    <ChipRow label="My routes" bleed>
      {shown.map((route) => {
        const report = reportOn(route.id, feeds, { stretch: route.stretch });
        const summary = summarize(report, feeds.coverage, view);
        return (
          <Touchable
            key={route.id}
            label={spokenSummary(route, summary)}
            onPress={() => openRoute(route.id)}
            style={[styles.card, { width, borderLeftColor: colors[summary.look?.hue ?? 'outline'] }]}
          >
            <RouteShield routeId={route.id} size={32} />
            <View style={styles.words}>
              <SummaryLine summary={summary} numberOfLines={3} />
              {summary.caveat !== '' && (
                <Text variant="caption" color="yellow">
                  {summary.caveat}
                </Text>
              )}
            </View>
          </Touchable>
        );
      })}
      {routes.length > MOST_SHOWN && (
        <Chip label="All my routes" count={routes.length} onPress={() => router.navigate('/roads')} />
      )}
    </ChipRow>
  );
}

/** My routes in this region, each with its state, for the top of a padded list. Nothing when there are none. */
export function MyRoutesStrip(): ReactElement | null {
  const regionId = useSettings((settings) => settings.regionId);
  const routes = useMyRoutes((state) => state.routes).filter(({ id }) => regionOf(id) === regionId);
  return routes.length > 0 ? <Cards routes={routes} /> : null;
}

const useStyles = themedStyles(({ colors }) => ({
  card: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.sm,
    borderRadius: RADIUS.md,
    borderCurve: 'continuous',
    borderLeftWidth: 3,
    backgroundColor: colors.card,
  },
  words: { flex: 1 },
}));
