import { z } from 'zod';
import { type Answer, jsonOf, type Poll, UpstreamError } from '../provider';

const PAGE_SIZE = 2000;
const MAX_PAGES = 25;

const more = z.object({ exceededTransferLimit: z.boolean().nullish() });
const pageSchema = more.extend({ features: z.array(z.unknown()), properties: more.nullish() });
const failureSchema = z.object({
  error: z.object({ code: z.unknown().optional(), message: z.unknown().optional() }),
});

interface Page {
  features: unknown[];
  hasMore: boolean;
}

/** ArcGIS reports a failure with HTTP 200. */
function pageOf(answer: Answer): Page {
  const body = jsonOf(answer);
  const failure = failureSchema.safeParse(body).data?.error;
  if (failure)
    throw new UpstreamError(`ArcGIS error ${String(failure.code)}: ${String(failure.message).slice(0, 200)}`);
  const { features, exceededTransferLimit, properties } = pageSchema.parse(body);
  return { features, hasMore: Boolean(exceededTransferLimit || properties?.exceededTransferLimit) };
}

/** Every GeoJSON feature of a layer, in degrees. `params` adds to the query or overrides it. */
export async function arcgisFeatures(
  poll: Poll,
  layerUrl: string,
  params: Record<string, string> = {},
): Promise<unknown[]> {
  let features: unknown[] = [];
  for (let pages = 0; pages < MAX_PAGES; pages++) {
    const query = new URLSearchParams({
      where: '1=1',
      outFields: '*',
      outSR: '4326',
      f: 'geojson',
      orderByFields: 'OBJECTID',
      resultOffset: String(features.length),
      resultRecordCount: String(PAGE_SIZE),
      ...params,
    });
    const page = await poll.load(`${layerUrl}/query?${query}`, pageOf);
    if (page.features.length === 0 && (page.hasMore || pages > 0)) {
      throw new UpstreamError(`ArcGIS lost the page after row ${features.length}`);
    }
    features = features.concat(page.features);
    if (!page.hasMore) return features;
  }
  throw new UpstreamError(`ArcGIS gave over ${MAX_PAGES} pages`);
}
