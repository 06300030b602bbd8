import type { ComponentProps, ReactElement } from 'react';
import { Text } from '@/components/ui';
import { TYPE_LOOKS } from '@/constants/looks';
import type { RouteSummary } from '@/lib/roads/summary';

interface Props extends Pick<ComponentProps<typeof Text>, 'numberOfLines'> {
  summary: RouteSummary;
}

export const leadInk = ({ look }: RouteSummary): 'red' | 'text' =>
  look === TYPE_LOOKS.closure ? 'red' : 'text';

/** A route's state in one line, with its gravest part stressed. */
export function SummaryLine({ summary, numberOfLines }: Props): ReactElement {
  const [lead, ...rest] = summary.parts;
  return (
    <Text variant="caption" color={summary.look ? 'text' : 'muted'} numberOfLines={numberOfLines}>
      {summary.look ? (
        <Text variant="label" color={leadInk(summary)}>
          {lead}
        </Text>
      ) : (
        lead
      )}
      {rest.map((part) => ` · ${part}`).join('')}
    </Text>
  );
}
