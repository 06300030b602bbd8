import { Fragment, type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, Divider, Text } from '@/components/ui';
import { SPACE } from '@/constants/layout';

const FIRST = 5;
const STEP = 20;

interface Props<Row> {
  rows: Row[];
  what: string;
  empty: string;
  renderRow: (row: Row) => ReactElement;
}

/** The top of a list that may run to thousands, from edge to edge of its card, with more on request. */
export function ShortList<Row extends { id: string }>({
  rows,
  what,
  empty,
  renderRow,
}: Props<Row>): ReactElement {
  const [limit, setLimit] = useState(FIRST);
  if (rows.length === 0) return <Text>{empty}</Text>;
  const left = rows.length - limit;
  const label =
    left <= 0 ? 'Show fewer' : left <= STEP ? `Show ${left} more` : `Show ${STEP} of ${left} more`;
  return (
    <View style={styles.list}>
      {rows.slice(0, limit).map((row) => (
        <Fragment key={row.id}>
          {renderRow(row)}
          <Divider />
        </Fragment>
      ))}
      {rows.length > FIRST && (
        <Button
          variant="plain"
          label={label}
          spokenLabel={`${label} ${what}`}
          onPress={() => setLimit(left > 0 ? limit + STEP : FIRST)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ list: { marginHorizontal: -SPACE.lg, marginTop: -SPACE.xs } });
