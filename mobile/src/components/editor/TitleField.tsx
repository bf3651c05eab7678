import { StyleSheet, View } from 'react-native';
import { sizes, spacing, useTheme } from '../../theme';
import { FieldError, Input } from '../ui';

interface TitleFieldProps {
  value: string;
  placeholder: string;
  error?: string;
  autoFocus: boolean;
  onChange(title: string): void;
}

export function TitleField({ value, placeholder, error, autoFocus, onChange }: TitleFieldProps) {
  const { isLargeText } = useTheme();

  return (
    <View style={styles.field}>
      <Input
        aria-label="Title"
        variant={isLargeText ? 'subtitle' : 'title'}
        multiline
        returnKeyType="done"
        submitBehavior="blurAndSubmit"
        autoFocus={autoFocus}
        placeholder={placeholder}
        value={value}
        onChangeText={(text) => onChange(text.replace(/\s*\n\s*/g, ' '))}
        style={styles.input}
      />
      <FieldError message={error} />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  input: { minHeight: sizes.touchTarget, paddingVertical: spacing.sm },
});
