import { HOUR, iso } from '@roads/core';
import { isAhead, jobsOf } from './jobs';
import { event, VIEW } from './testing/rows';

const { now, zone } = VIEW;
const hours = (count) => iso(now + count * HOUR);
const work = (from, to, fields = {}) =>
  event({
    startAt: hours(from),
    plannedEndAt: hours(to),
    schedule: { kind: 'windows', windows: [{ start: hours(from), end: hours(to) }] },
    inEffect: from <= 0 && to > 0,
    ...fields,
  });
const prose = { schedule: { kind: 'prose', text: 'Some nights' }, inEffect: false };

it.each([
  ['under way', work(-1, 1), 'now', false],
  ['still in place past its end', work(-9, -1, { inEffect: true }), 'now', false],
  ['due but not yet in place', work(-1, 1, { inEffect: false }), 'today', true],
  ["before the road's midnight, which is after midnight UTC", work(18, 22), 'today', true],
  ["after the road's midnight", work(19, 22), 'week', true],
  ['in eight days', work(192, 200), 'later', false],
  ['over but still listed', work(-9, -1), 'past', false],
  ['dated only in prose', work(-9, 90, prose), 'worded', true],
  ['in prose and weeks away', work(500, 900, prose), 'worded', false],
  ['in prose and said to be in place', work(-9, 90, { ...prose, inEffect: true }), 'now', false],
])('files work that is %s', (_, planned, group, ahead) => {
  const [job] = jobsOf([planned], now, zone);
  expect([job.group, isAhead(job, now)]).toEqual([group, ahead]);
});

it('makes one row of a job, led by its next repeat, and lists the soonest job first', () => {
  const repeats = [50, -22, 26].map((from) => work(from, from + 8, { jobId: 'co:paving' }));
  const sooner = work(2, 4);
  const jobs = jobsOf([...repeats, sooner], now, zone);
  expect(jobs.map(({ lead, repeats: all }) => [lead, all.length])).toEqual([
    [sooner, 1],
    [repeats[2], 3],
  ]);
});
