import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { WebView } from 'react-native-webview';
import { Screen } from '@/components/ui';
import { SPACE } from '@/constants/layout';
import { useTheme } from '@/lib/theme';
import { bulletinPage, type Passage } from '@/lib/weather/bulletin';

export interface BulletinProps {
  passages: Passage[];
  /** What goes above the text. */
  children: ReactNode;
}

/** With scripts off a web view can't report its height, so it takes the rest of the page and scrolls itself. */
export function Bulletin({ passages, children }: BulletinProps): ReactElement {
  const theme = useTheme();
  const { fontScale } = useWindowDimensions();
  return (
    <Screen scroll={false}>
      <View style={styles.top}>{children}</View>
      <WebView
        source={{ html: bulletinPage(passages, theme, fontScale) }}
        javaScriptEnabled={false}
        // The page already follows the system's text size, which Android would apply again.
        textZoom={100}
        style={{ backgroundColor: theme.colors.page }}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ top: { padding: SPACE.lg, gap: SPACE.md } });
