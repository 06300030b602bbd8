import { HOUR, type Reading, readingOf, toInstant } from '@roads/core';
import { z } from 'zod';
import { jsonOf, type Poll } from '../provider';
import { withQuery } from './query';

/** "2026-11-14 1516Z" */
const issueTime = z
  .string()
  .transform((time) => toInstant(time.trim().replace(/ (\d\d)(\d\d)Z$/i, 'T$1:$2Z')));

/** An ArcGIS error comes with status 200, and fails here for having no features. */
const bodySchema = z.object({
  features: z.array(z.object({ attributes: z.object({ issue_time: issueTime.catch(null) }) })),
});

const ISSUED_EVERY = 2 * HOUR;

/** With no winter weather anywhere there are no features, and so no issue time. */
export async function readSeverity(
  poll: Poll,
  url: string,
  image: string,
  regionId: string,
): Promise<Reading> {
  const query = withQuery(url, { where: '1=1', outFields: 'issue_time', returnGeometry: 'false', f: 'json' });
  const issuedAt = await poll.load(query, (answer) => {
    const times = bodySchema
      .parse(jsonOf(answer))
      .features.flatMap(({ attributes }) => attributes.issue_time ?? []);
    return times.sort().at(-1) ?? null;
  });
  // The image's name never changes, so its address must, or phones would keep an old map.
  const issue = issuedAt ? Date.parse(issuedAt) : poll.now - (poll.now % ISSUED_EVERY);
  const imageUrl = withQuery(image, { issue: String(issue) });
  return readingOf([{ kind: 'severity', value: { id: `${regionId}:severity`, imageUrl, issuedAt } }]);
}
