import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { List, MenuRow, Sheet } from '@/components/ui';
import { SPACE } from '@/constants/layout';
import { groupWords } from '@/lib/map/clusters';
import type { Mark } from '@/lib/map/marks';

interface Props {
  members: Mark[];
  onOpen: (mark: Mark) => void;
  onClose: () => void;
}

/** More than fit without scrolling. */
const MANY = 8;

/** What shares one spot on the map. */
export function ClusterSheet({ members, onOpen, onClose }: Props): ReactElement {
  const row = (mark: Mark): ReactElement => (
    <MenuRow
      key={mark.id}
      label={mark.label}
      detail={mark.detail}
      icon={mark.icon}
      iconColor={mark.hue}
      onPress={() => onOpen(mark)}
    />
  );
  const tall = members.length > MANY;
  return (
    <Sheet
      visible
      tall={tall}
      title={`${groupWords(members[0]?.layer ?? 'incidents', members.length)} here`}
      onClose={onClose}
    >
      {tall ? (
        <List data={members} renderItem={({ item }) => row(item)} contentContainerStyle={styles.flush} />
      ) : (
        <View style={styles.bleed}>{members.map(row)}</View>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({ flush: { paddingHorizontal: 0 }, bleed: { marginHorizontal: -SPACE.lg } });
