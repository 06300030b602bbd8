import {
  deliveryFor,
  eventReport,
  HOUR,
  INCIDENT_TYPES,
  listenerOf,
  messageFor,
  MINUTE,
  NEVER_POLLED,
  readingOf,
  reconcile,
  repeatFor,
  segmentReport,
  stateAfter,
} from '../index';

export const ZONE = 'America/Denver';
/** A Tuesday, 5:00 AM in Denver. */
export const DAWN = Date.parse('2026-01-13T12:00:00Z');
export const hoursOn = (hours) => new Date(DAWN + hours * HOUR).toISOString();

export const crash = (id, changes = {}) =>
  eventReport({
    id: `co:${id}`,
    type: 'collision',
    roadway: 'I-70',
    routeId: 'co:I-70',
    direction: 'WB',
    location: 'Vail Pass',
    description: 'Two cars spun out.',
    lat: 39.53,
    lon: -106.22,
    startMile: 190,
    startAt: hoursOn(-0.25),
    ...changes,
  });

export const closure = (id, changes = {}) => crash(id, { type: 'closure', isFullClosure: true, ...changes });

export const segment = (id, condition, changes = {}) =>
  segmentReport({
    id: `co:${id}`,
    name: id,
    roadway: 'I-70',
    routeId: 'co:I-70',
    reported: [condition],
    ...changes,
  });

/** One source polled every two minutes, and the installs that listen to it. */
export function road(feeds = ['incidents']) {
  const installs = [];
  const self = {
    now: DAWN,
    state: NEVER_POLLED,
    history: [],
    records: () => [...self.state.entries.values()].map(({ record }) => record),
    record: (id) => self.records().find((record) => record.id === `co:${id}`),

    /** `reports` may also be a whole reading. */
    poll(reports, { after = 2 * MINUTE, ...options } = {}) {
      self.now += after;
      const reading = Array.isArray(reports) ? readingOf(reports) : reports;
      const outcome = reconcile(self.state, reading, { feeds }, { now: self.now, zone: ZONE, ...options });
      if (!outcome.ok) return outcome;
      self.state = stateAfter(self.state, outcome);
      self.history.push(...outcome.history.map(({ entry }) => entry));
      for (const announcement of outcome.announcements)
        installs.forEach((install) => install.offer(announcement));
      return outcome;
    },

    install({ tracks = [], timeZone = ZONE, ...prefs } = {}) {
      const state = {
        timeZone,
        prefs: {
          enabled: true,
          routes: [],
          types: INCIDENT_TYPES,
          quietStart: null,
          quietEnd: null,
          ...prefs,
        },
      };
      const [received, chosenAt] = [[], self.now];
      const install = {
        offer(announcement) {
          const { to, event, routeId = null, chosenBy } = announcement;
          const follows =
            to === 'trackers'
              ? tracks.includes(event.id.slice(3))
              : state.prefs.routes.includes(routeId) && chosenAt <= chosenBy;
          const delivery = follows && deliveryFor(announcement, listenerOf(state, routeId), self.now);
          if (!delivery) return;
          const isRepeat = received.some(({ notice, muted }) => {
            const repeat = notice.topic === delivery.notice.topic && repeatFor(delivery, notice.message);
            return repeat === 'received' || (repeat === 'pushed' && !muted);
          });
          if (!isRepeat) received.push(delivery);
        },
        messages: () => received.map(({ notice, muted }) => messageFor(notice, timeZone, muted)),
        heard: () =>
          install
            .messages()
            .map(({ reason, incidentId, muted }) =>
              [reason, incidentId?.slice(3), muted && '(muted)'].filter(Boolean).join(' '),
            ),
        words: () => install.messages().map(({ title, body }) => `${title} | ${body}`),
      };
      installs.push(install);
      return install;
    },
  };
  return self;
}
