import L from 'leaflet';
import { useEffect, useEffectEvent, useState } from 'react';
import { linePaint } from '@/lib/map/paints';
import { CHOSEN_WIDTH, DASHES, keyOf, type Line } from '@/lib/map/scene';
import { useTheme } from '@/lib/theme';
import { useLeaflet } from './context';

interface Props {
  lines: Line[];
  chosen?: string | null;
  onPress?: (segmentId: string) => void;
}

/** How far from a line a tap still counts. */
const REACH = 12;

export function RoadLines({ lines, chosen, onPress }: Props): null {
  const map = useLeaflet();
  const theme = useTheme();
  const [renderer] = useState(() => L.canvas({ tolerance: REACH, padding: 0.25 }));
  const [drawn] = useState(() => new Map<Line, L.Polyline>());
  const press = useEffectEvent((id: string) => onPress?.(id));

  useEffect(() => {
    const wanted = new Set(lines);
    for (const [line, path] of drawn) {
      if (wanted.has(line)) continue;
      path.remove();
      drawn.delete(line);
    }
    for (const line of lines) {
      const path =
        drawn.get(line) ??
        L.polyline(line.polyline, { renderer, bubblingMouseEvents: false }).on('click', () => press(line.id));
      drawn.set(line, path);
      const weight = keyOf({ layer: 'conditions', id: line.id }) === chosen ? CHOSEN_WIDTH : line.width;
      const color = linePaint(line.hue, theme);
      if (path.options.color !== color || path.options.weight !== weight) {
        path.setStyle({
          color,
          weight,
          dashArray: line.dashed ? DASHES : undefined,
          lineCap: line.dashed ? 'butt' : 'round',
        });
      }
      path.addTo(map).bringToFront();
    }
  }, [map, renderer, drawn, lines, chosen, theme]);

  return null;
}
