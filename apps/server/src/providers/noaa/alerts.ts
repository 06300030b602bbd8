import {
  ALERT_SEVERITIES,
  isWinterAlert,
  looseEnum,
  looseId,
  looseInstant,
  looseText,
  type Reading,
  readRows,
  type Report,
  type Skip,
  tidy,
} from '@roads/core';
import { z } from 'zod';
import { jsonOf, type Poll } from '../provider';
import { ifReadable, maybeText } from '../shared/fields';
import { withQuery } from './query';

const time = ifReadable(looseInstant('UTC'));

const bodySchema = z.object({ features: z.array(z.unknown()) });
const identified = z.object({ properties: z.object({ id: looseId }) });
const referring = z.object({
  properties: z.object({ references: z.array(z.object({ identifier: z.string() })) }),
});
const alertRow = z.object({
  properties: z.object({
    id: looseId,
    status: looseText,
    messageType: maybeText,
    event: looseText.transform(tidy),
    headline: maybeText,
    severity: looseEnum(ALERT_SEVERITIES, 'unknown'),
    areaDesc: maybeText,
    onset: time,
    effective: time,
    sent: time,
    ends: time,
    expires: time,
    description: maybeText,
    instruction: maybeText,
    parameters: z.object({ VTEC: z.array(z.string()) }).catch({ VTEC: [] }),
  }),
});
type Alert = z.infer<typeof alertRow>['properties'];

/** Canceled, upgraded and expiring alerts stay in the active feed, marked only by this code. */
const WITHDRAWN = /^\/\w\.(?:CAN|UPG|EXP)\./;

function isWithdrawn({ messageType, parameters: { VTEC } }: Alert): boolean {
  return (
    /^cancel$/i.test(tidy(messageType)) || (VTEC.length > 0 && VTEC.every((code) => WITHDRAWN.test(code)))
  );
}

const TABLE_GAP = /\S {3,}\S/;

/** The text is wrapped for a teletype. Paragraphs are rejoined, but bullets and tables keep their lines. */
function unwrap(bulletin: string): string {
  return bulletin
    .split(/\r?\n[ \r]*\n/)
    .map((paragraph) =>
      TABLE_GAP.test(paragraph)
        ? paragraph
        : paragraph
            .split(/\n(?= {0,8}[*-] )/)
            .map(tidy)
            .join('\n'),
    )
    .filter((paragraph) => paragraph.trim() !== '')
    .join('\n\n');
}

function reportOf(alert: Alert, regionId: string): Report {
  const onset = alert.onset ?? alert.effective ?? alert.sent;
  // `expires` is only when the bulletin is due for reissue.
  const expires = alert.ends ?? alert.expires;
  if (!onset || !expires) throw new Error('has no readable start or end time');
  return {
    kind: 'alert',
    value: {
      id: `${regionId}:${alert.id}`,
      event: alert.event,
      headline: tidy(alert.headline) || alert.event,
      severity: alert.severity,
      areaDesc: tidy(alert.areaDesc),
      onset,
      expires,
      text: unwrap(`${alert.description ?? ''}\n\n${alert.instruction ?? ''}`),
    },
  };
}

/** A state's alerts or, with no state, the nation's winter ones. */
export function readAlerts(
  poll: Poll,
  url: string,
  regionId: string,
  state: string | null,
): Promise<Reading> {
  return poll.load(withQuery(url, { ...(state && { area: state }), status: 'actual' }), (answer) => {
    const { features } = bodySchema.parse(jsonOf(answer));
    const references = features.flatMap((row) => referring.safeParse(row).data?.properties.references ?? []);
    const replaced = new Set(references.map(({ identifier }) => identifier));
    return readRows(features, {
      idOf: (row) => `${regionId}:${identified.parse(row).properties.id}`,
      read(row): Report | Skip {
        const alert = alertRow.parse(row).properties;
        if (!/^actual$/i.test(alert.status.trim())) return { skip: 'test message' };
        if (isWithdrawn(alert) || replaced.has(alert.id)) return { skip: 'canceled or replaced' };
        return state || isWinterAlert(alert.event) ? reportOf(alert, regionId) : { skip: 'not winter' };
      },
    });
  });
}
