import type { Provider, Source } from '../provider';
import { readAlerts } from './alerts';
import { readRadar } from './radar';
import { readSeverity } from './severity';
import { readSnowfall } from './snowfall';

export interface NoaaUrls {
  /** The National Weather Service's active alerts. */
  alerts: string;
  /** The folder that holds NOHRSC's month folders of station reports. */
  snowfall: string;
  /** A WMS endpoint, with its layer in the `layers` parameter. */
  radar: string;
  /** The query address of the severity index's layer for days 1 to 3. */
  severityIndex: string;
  severityImage: string;
}

export const NOAA_URLS: NoaaUrls = {
  alerts: 'https://api.weather.gov/alerts/active',
  snowfall: 'https://www.nohrsc.noaa.gov/nsa/discussions_text/National/snowfall',
  radar: 'https://opengeo.ncep.noaa.gov/geoserver/conus/conus_bref_qcd/ows?layers=conus_bref_qcd',
  severityIndex:
    'https://mapservices.weather.noaa.gov/vector/rest/services/outlooks/wpc_wssi/MapServer/4/query',
  severityImage: 'https://www.wpc.ncep.noaa.gov/wwd/wssi/images/WSSI_Overall_CONUS.png',
};

function source(feed: Source['feeds'][number], name: string, read: Source['read']): Source {
  return { id: feed, name, feeds: [feed], pace: 'weather', read };
}

/** A US state's weather. */
export function noaa(urls: NoaaUrls): Provider {
  return (site) => {
    const state = site.naming.postal;
    return [
      source('weather-alerts', 'weather alerts', (poll) => readAlerts(poll, urls.alerts, site.id, state)),
      source('snowfall', 'snowfall reports', (poll) => readSnowfall(poll, urls.snowfall, site, state)),
      source('radar', 'radar', (poll) => readRadar(poll, urls.radar, site.id)),
      source('severity-index', 'winter storm severity index', (poll) =>
        readSeverity(poll, urls.severityIndex, urls.severityImage, site.id),
      ),
    ];
  };
}

/** The whole country's winter alerts and snowfall. */
export function noaaNation(urls: NoaaUrls): Provider {
  return (site) => [
    source('weather-alerts', 'weather alerts', (poll) => readAlerts(poll, urls.alerts, site.id, null)),
    source('snowfall', 'snowfall reports', (poll) => readSnowfall(poll, urls.snowfall, site, null)),
  ];
}
