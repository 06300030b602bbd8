import type { WeatherAlert } from '@roads/core';
import type { ReactElement } from 'react';
import { Badge } from '@/components/ui';
import { SEVERITY_LOOKS } from '@/lib/weather/alerts';

export function SeverityBadge({ severity }: Pick<WeatherAlert, 'severity'>): ReactElement {
  const { word, hue } = SEVERITY_LOOKS[severity];
  return <Badge label={word} color={hue} solid={severity === 'extreme'} />;
}
