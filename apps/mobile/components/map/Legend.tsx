import { CONDITIONS, type IncidentType, pointOf, type Region } from '@roads/core';
import type { ReactElement, ReactNode } from 'react';
import { Platform, ScrollView, StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { SectionHeading, Sheet, Text } from '@/components/ui';
import { SPACE, TARGET } from '@/constants/layout';
import { CONDITION_LOOKS, TYPE_LOOKS } from '@/constants/looks';
import type { MapFeeds } from '@/lib/map/feeds';
import { LAYER_NAMES, layerWords } from '@/lib/map/layers';
import { CAMERA_FACE, incidentFace, PLOW_FACE } from '@/lib/map/marks';
import { ECHO_PAINTS, linePaint } from '@/lib/map/paints';
import { DASHES, strokeOf } from '@/lib/map/scene';
import { useTheme } from '@/lib/theme';
import { PinFace } from './PinFace';

function Key({ word, wide, children }: { word: string; wide?: boolean; children: ReactNode }): ReactElement {
  return (
    <View style={[styles.key, wide && styles.wide]}>
      {children}
      <Text variant="caption" style={styles.word}>
        {word}
      </Text>
    </View>
  );
}

function Swatch({ color, width, dashed }: { color: string; width: number; dashed?: boolean }): ReactElement {
  return (
    <Svg aria-hidden width={TARGET} height={28}>
      <Path d="M8 14h28" stroke={color} strokeWidth={width} strokeDasharray={dashed ? DASHES : undefined} />
    </Svg>
  );
}

function Keys({ title, children }: { title: string; children: ReactNode }): ReactElement {
  return (
    <View>
      <SectionHeading title={title} />
      <View style={styles.keys}>{children}</View>
    </View>
  );
}

/** What the feeds hold, or lack, that the map can't show. */
function gapsIn(feeds: MapFeeds): string[] {
  const unpublished = LAYER_NAMES.filter((layer) => feeds[layer].status === 'unpublished');
  const incidents = feeds.incidents.rows?.filter((row) => pointOf(row) === null).length ?? 0;
  const segments = feeds.conditions.rows?.filter(({ polyline }) => polyline.length === 0).length ?? 0;
  return [
    unpublished.length > 0 ? `Not published here: ${layerWords(unpublished)}.` : '',
    incidents > 0 ? `Incidents with no position, listed under Incidents only: ${incidents}.` : '',
    segments > 0 ? `Road reports with no position, listed under Roads only: ${segments}.` : '',
  ].filter(Boolean);
}

const FULL_CLOSURE = incidentFace({ type: 'closure', isFullClosure: true });

interface Props {
  region: Region;
  feeds: MapFeeds;
  onClose: () => void;
}

export function Legend({ region, feeds, onClose }: Props): ReactElement {
  const theme = useTheme();
  return (
    <Sheet visible tall title="Legend" onClose={onClose}>
      <ScrollView tabIndex={Platform.OS === 'web' ? 0 : undefined} contentContainerStyle={styles.page}>
        <Keys title="Pins">
          <Key word="Road closed">
            <PinFace {...FULL_CLOSURE} />
          </Key>
          {(Object.keys(TYPE_LOOKS) as IncidentType[]).map((type) => (
            <Key key={type} word={type === 'closure' ? 'Partial closure' : TYPE_LOOKS[type].word}>
              <PinFace {...incidentFace({ type, isFullClosure: false })} />
            </Key>
          ))}
          <Key word="Camera">
            <PinFace {...CAMERA_FACE} />
          </Key>
          <Key wide word="Snow plow, pointing the way it is heading">
            <PinFace {...PLOW_FACE} heading={90} />
          </Key>
          <Key wide word="Several close together, shown as the most serious. Tap to see each.">
            <PinFace {...FULL_CLOSURE} count={3} />
          </Key>
        </Keys>
        <Keys title="Road conditions">
          {CONDITIONS.map((condition) => {
            const { hue, ...stroke } = strokeOf(condition);
            return (
              <Key key={condition} word={CONDITION_LOOKS[condition].word}>
                <Swatch color={linePaint(hue, theme)} {...stroke} />
              </Key>
            );
          })}
        </Keys>
        {feeds.radar.status !== 'unpublished' && (
          <Keys title="Rain or snow on radar">
            {ECHO_PAINTS.map(({ word, fill }) => (
              <Key key={word} word={word}>
                <Swatch color={fill} width={18} />
              </Key>
            ))}
          </Keys>
        )}
        {[
          'Tap a road to read its report. A road with no color has none.',
          ...gapsIn(feeds),
          region.credit,
        ].map((note) => (
          <Text key={note} variant="caption" color="muted">
            {note}
          </Text>
        ))}
      </ScrollView>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  page: { gap: SPACE.sm, paddingHorizontal: SPACE.lg, paddingBottom: SPACE.xl },
  keys: { flexDirection: 'row', flexWrap: 'wrap' },
  key: { width: '50%', flexDirection: 'row', alignItems: 'center', gap: SPACE.xs },
  wide: { width: '100%' },
  word: { flex: 1 },
});
