import { createHash } from 'node:crypto';

/** One id for the repeats of a job that an agency lists day by day, from what they have in common. */
export function jobIdOf(regionId: string, traits: unknown[]): string {
  const digest = createHash('sha256').update(JSON.stringify(traits).toLowerCase()).digest('hex');
  return `${regionId}:job-${digest.slice(0, 12)}`;
}
