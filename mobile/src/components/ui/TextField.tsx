import { useState } from 'react';
import { View } from 'react-native';
import { createThemedStyles, radii, sizes, spacing, useTheme } from '../../theme';
import { IconButton } from './Button';
import { Icon, type IconName } from './Icon';
import { Input, Text, type InputProps } from './Text';

export function FieldError({ message }: { message?: string | null }) {
  const styles = useStyles();
  const { lineHeight } = useTheme().getTextStyle('body');
  if (!message) return null;
  return (
    <View accessible role="alert" aria-live="polite" style={styles.error}>
      <View style={[styles.errorIcon, { height: lineHeight }]}>
        <Icon name="alert-circle-outline" size={20} color="error" />
      </View>
      <Text color="error" style={styles.errorText}>
        {message}
      </Text>
    </View>
  );
}

interface TextFieldProps extends InputProps {
  label: string;
  isLabelHidden?: boolean;
  icon?: IconName;
  error?: string | null;
}

export function TextField({
  label,
  isLabelHidden,
  icon,
  error,
  onFocus,
  onBlur,
  style,
  ...props
}: TextFieldProps) {
  const styles = useStyles();
  const { isLargeText } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View style={styles.field}>
      {!isLabelHidden && (
        <Text weight="semibold" style={styles.label}>
          {label}
        </Text>
      )}
      <View style={[styles.box, isFocused && styles.focusedBox, !!error && styles.invalidBox]}>
        {icon && !isLargeText && <Icon name={icon} color="textSecondary" />}
        <Input
          aria-label={label}
          style={[styles.input, props.multiline && styles.multilineInput, style]}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          {...props}
        />
      </View>
      <FieldError message={error} />
    </View>
  );
}

interface SearchFieldProps extends InputProps {
  /** Also the placeholder. */
  label: string;
  value: string;
  onChangeText(text: string): void;
}

export function SearchField({ label, ...props }: SearchFieldProps) {
  const styles = useStyles();
  return (
    <View style={styles.searchBox}>
      <Icon name="magnify" color="textSecondary" />
      <Input
        role="searchbox"
        aria-label={label}
        placeholder={label}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        style={styles.input}
        {...props}
      />
      {props.value !== '' && (
        <IconButton
          icon="close"
          label="Clear search"
          color="textSecondary"
          onPress={() => props.onChangeText('')}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => {
  const inputRow = {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    backgroundColor: colors.surface,
  } as const;
  return {
    field: { gap: spacing.sm },
    label: { paddingHorizontal: spacing.xs },
    box: {
      ...inputRow,
      paddingHorizontal: spacing.lg,
      borderRadius: radii.control,
      borderWidth: 1,
      borderColor: colors.outline,
    },
    // An outline thickens the border without moving the text.
    focusedBox: {
      borderColor: colors.primary,
      outlineColor: colors.primary,
      outlineStyle: 'solid',
      outlineWidth: 1,
    },
    invalidBox: { borderColor: colors.error, outlineColor: colors.error },
    searchBox: {
      ...inputRow,
      paddingLeft: spacing.lg,
      paddingRight: spacing.xs,
      borderRadius: radii.pill,
      boxShadow: shadows.card,
    },
    input: { flex: 1, minHeight: sizes.control - 2 },
    multilineInput: { minHeight: 2.5 * sizes.control, paddingVertical: spacing.md },
    error: { flexDirection: 'row', gap: spacing.sm, paddingHorizontal: spacing.xs },
    errorIcon: { justifyContent: 'center' },
    errorText: { flexShrink: 1 },
  };
});
