import L from 'leaflet';
import { tileAddress } from '@/lib/map/tiles';

export function tileLayer(template: string, options: L.TileLayerOptions): L.TileLayer {
  const layer = L.tileLayer('', options);
  layer.getTileUrl = (tile) => tileAddress(template, tile);
  return layer;
}
