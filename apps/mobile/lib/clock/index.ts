export { now, useNow } from './now';
export { useTimeView } from './time-view';
