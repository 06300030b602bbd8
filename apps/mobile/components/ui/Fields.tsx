import type { ReactElement } from 'react';
import { type StyleProp, TextInput, type TextInputProps, View, type ViewStyle } from 'react-native';
import { RADIUS, SPACE, TARGET } from '@/constants/layout';
import { FONTS } from '@/constants/type';
import { themedStyles, useTheme } from '@/lib/theme';
import { IconButton } from './Button';
import { Icon } from './Icon';
import { Text } from './Text';

function Input({ style, ...rest }: TextInputProps): ReactElement {
  const styles = useStyles();
  const { colors, scheme } = useTheme();
  return (
    <TextInput
      placeholderTextColor={colors.muted}
      selectionColor={colors.accent}
      keyboardAppearance={scheme}
      maxFontSizeMultiplier={2}
      style={[styles.input, style]}
      {...rest}
    />
  );
}

interface SearchProps {
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  placeholder?: string;
  style?: StyleProp<ViewStyle>;
}

export function SearchField({
  label,
  value,
  onChangeText,
  placeholder = label,
  style,
}: SearchProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={style}>
      <Input
        role="searchbox"
        aria-label={label}
        value={value}
        onChangeText={onChangeText}
        placeholder={placeholder}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        style={[styles.search, value !== '' && styles.clearable]}
      />
      <View style={styles.lens}>
        <Icon name="search" color="muted" />
      </View>
      {value !== '' && (
        <View style={styles.clear}>
          <IconButton icon="close" color="muted" label="Clear search" onPress={() => onChangeText('')} />
        </View>
      )}
    </View>
  );
}

interface FieldProps extends TextInputProps {
  label: string;
  error?: string | null;
}

export function TextField({ label, error, ...rest }: FieldProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.field}>
      <Text variant="label" color="muted">
        {label}
      </Text>
      <Input
        aria-label={label}
        aria-invalid={Boolean(error)}
        {...rest}
        style={error ? styles.invalid : styles.outlined}
      />
      {error ? (
        <Text variant="caption" color="red" role="alert">
          {error}
        </Text>
      ) : null}
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  input: {
    minHeight: TARGET,
    paddingHorizontal: SPACE.md,
    borderRadius: RADIUS.md,
    borderCurve: 'continuous',
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.card,
    color: colors.text,
    fontFamily: FONTS.regular,
    // Safari zooms the page in on a field with smaller text.
    fontSize: 16,
  },
  search: { paddingLeft: TARGET - SPACE.xs },
  clearable: { paddingRight: TARGET },
  lens: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: SPACE.md,
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  clear: { position: 'absolute', top: 0, bottom: 0, right: 0, justifyContent: 'center' },
  field: { gap: SPACE.xs },
  outlined: { borderColor: colors.outline },
  invalid: { borderColor: colors.red },
}));
