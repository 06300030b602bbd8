import type { ReactElement, ReactNode } from 'react';
import { Platform, Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { themedStyles } from '@/lib/theme';

interface Props extends Omit<PressableProps, 'style' | 'children'> {
  /** What a screen reader says: a row as one sentence. */
  label: string;
  /** Makes it a toggle, and says whether it is on. */
  selected?: boolean;
  /** How a press shows: `shade` darkens a row or card, `fade` suits a coloured fill. */
  feedback?: 'shade' | 'fade';
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

const NO_BOX = { display: 'contents' };

/** The base of everything that can be tapped. Never put one inside another. */
export function Touchable({
  label,
  selected,
  feedback = 'shade',
  style,
  children,
  ...rest
}: Props): ReactElement {
  const styles = useStyles();
  const isWeb = Platform.OS === 'web';
  return (
    <Pressable
      role="button"
      style={({ pressed }) => [style, pressed && styles[feedback], rest.disabled && styles.disabled]}
      {...(isWeb ? { 'aria-pressed': selected } : { 'aria-selected': selected, 'aria-label': label })}
      {...rest}
    >
      {isWeb ? (
        // A control's own aria-label must repeat all of its text, in order. Its face can read as a sentence.
        <div role="img" aria-label={label} style={NO_BOX}>
          {children}
        </div>
      ) : (
        children
      )}
    </Pressable>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  shade: { backgroundColor: colors.pressed },
  fade: { opacity: 0.7 },
  disabled: { opacity: 0.45 },
}));
