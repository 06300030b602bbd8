/** Where the service worker leaves pushes for the app to collect, so that one opens with no signal. */
export const PUSH_CACHE = 'pushes';

/** Posted to the app's windows once a notification is showing, or has been clicked. */
export interface WorkerNews {
  type: 'shown' | 'clicked';
  payload: unknown;
  tag: string;
}

/** Posted to a waiting worker to have it take over. */
export const TAKE_OVER = 'take-over';
