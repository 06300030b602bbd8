import type { AlertHours } from '@roads/core';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Chip, Row, RowGroup, SwitchRow } from '@/components/ui';
import { SPACE } from '@/constants/layout';
import { pushService } from '@/lib/push';
import { useAlertPrefs } from '@/lib/push/prefs';
import { TimeField, type TimeFieldProps } from './TimeField';

const NIGHT = { quietStart: '22:00', quietEnd: '06:00' };
const WEEKDAYS: AlertHours = { days: [1, 2, 3, 4, 5], start: '05:00', end: '19:00' };
const DAY_NAMES = ['Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat', 'Sun'];

const save = (prefs: Parameters<typeof pushService.savePrefs>[0]): void => void pushService.savePrefs(prefs);

function TimeRow({ title, ...field }: TimeFieldProps & { title: string }): ReactElement {
  return (
    <Row label={title}>
      <TimeField {...field} />
    </Row>
  );
}

export function QuietHours(): ReactElement {
  const { quietStart, quietEnd } = useAlertPrefs();
  const isOn = quietStart !== null && quietEnd !== null;
  const footer =
    isOn && quietStart === quietEnd
      ? 'The start and end are the same, so quiet hours are off.'
      : 'Full closures still get through. Everything else waits in Updates.';
  return (
    <RowGroup title="Quiet hours" footer={footer}>
      <SwitchRow
        icon="moon"
        iconColor="violet"
        label="Quiet hours"
        value={isOn}
        onChange={(on) => save(on ? NIGHT : { quietStart: null, quietEnd: null })}
      />
      {isOn && (
        <TimeRow
          title="Start"
          label="Quiet hours start"
          value={quietStart}
          onChange={(time) => save({ quietStart: time })}
        />
      )}
      {isOn && (
        <TimeRow
          title="End"
          label="Quiet hours end"
          value={quietEnd}
          onChange={(time) => save({ quietEnd: time })}
        />
      )}
    </RowGroup>
  );
}

function hoursFooter(hours: AlertHours | null | undefined): string {
  if (hours?.days.length === 0) return 'No day is chosen, so route alerts only wait in Updates.';
  if (hours && hours.start === hours.end)
    return 'The start and end are the same, so route alerts come all day on these days.';
  return 'At other times route alerts wait in Updates. Tracked incidents are not affected.';
}

export function RouteAlertHours(): ReactElement {
  const hours = useAlertPrefs(({ alertHours }) => alertHours);
  const change = (part: Partial<AlertHours>): void =>
    save({ alertHours: { ...(hours ?? WEEKDAYS), ...part } });
  return (
    <RowGroup title="Route alert times" footer={hoursFooter(hours)}>
      <SwitchRow
        icon="calendar"
        iconColor="teal"
        label="Only on certain days and hours"
        value={Boolean(hours)}
        onChange={(on) => save({ alertHours: on ? WEEKDAYS : null })}
      />
      {hours && (
        <View role="group" aria-label="Days" style={styles.days}>
          {DAY_NAMES.map((name, index) => {
            const others = hours.days.filter((day) => day !== index + 1);
            const isChosen = others.length < hours.days.length;
            return (
              <Chip
                key={name}
                label={name}
                selected={isChosen}
                onPress={() => change({ days: isChosen ? others : [...others, index + 1] })}
              />
            );
          })}
        </View>
      )}
      {hours && (
        <TimeRow
          title="Start"
          label="Route alerts start"
          value={hours.start}
          onChange={(start) => change({ start })}
        />
      )}
      {hours && (
        <TimeRow title="End" label="Route alerts end" value={hours.end} onChange={(end) => change({ end })} />
      )}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  days: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: SPACE.sm,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.sm,
  },
});
