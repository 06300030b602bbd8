export { DataProvider } from './DataProvider';
export { clearCache, type FeedStatus, type FeedView, useFeed } from './feed';
export { type IncidentView, useIncident } from './incident';
export { useRegion, useRegions } from './regions';
export type { Standing } from './standing';
