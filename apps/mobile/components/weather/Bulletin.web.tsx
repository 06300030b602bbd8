import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Card, Screen, Text } from '@/components/ui';
import { SPACE } from '@/constants/layout';
import type { BulletinProps } from './Bulletin';

export function Bulletin({ passages, children }: BulletinProps): ReactElement {
  return (
    <Screen>
      {children}
      <Card>
        {passages.map(({ heading, text, isTable }, index) => (
          <View key={index} style={styles.passage}>
            {heading !== null && (
              <Text variant="overline" color="muted" role="heading" aria-level={3}>
                {heading}
              </Text>
            )}
            {isTable ? (
              <ScrollView horizontal tabIndex={0}>
                <Text variant="caption" style={styles.table}>
                  {text}
                </Text>
              </ScrollView>
            ) : (
              <Text>{text}</Text>
            )}
          </View>
        ))}
      </Card>
    </Screen>
  );
}

const styles = StyleSheet.create({ passage: { gap: SPACE.xs }, table: { fontFamily: 'monospace' } });
