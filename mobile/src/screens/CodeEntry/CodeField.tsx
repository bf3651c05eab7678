import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Input, Text } from '../../components/ui';
import { createThemedStyles, radii, spacing } from '../../theme';

export const CODE_LENGTH = 6;

/** Keeps the digits of `text`. Digits added to a complete `code` start a new code. */
function parseCode(text: string, code: string): string {
  const digits = text.normalize('NFKC').replace(/\D/g, '');
  const isRestarted = code.length === CODE_LENGTH && digits.length > CODE_LENGTH;
  return (isRestarted ? digits.slice(CODE_LENGTH) : digits).slice(0, CODE_LENGTH);
}

interface CodeFieldProps {
  code: string;
  isInvalid: boolean;
  onChange(code: string): void;
}

/** One input lies invisibly over the boxes, so that paste, autofill and screen readers work. */
export function CodeField({ code, isInvalid, onChange }: CodeFieldProps) {
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View>
      <View aria-hidden style={styles.boxes}>
        {Array.from({ length: CODE_LENGTH }, (_, index) => {
          const isActive = isFocused && index === code.length;
          return (
            <View
              key={index}
              style={[styles.box, isActive && styles.activeBox, isInvalid && styles.invalidBox]}
            >
              {isActive ? (
                <View style={styles.caret} />
              ) : (
                <Text variant="title">{code[index]}</Text>
              )}
            </View>
          );
        })}
      </View>
      <Input
        autoFocus
        caretHidden
        aria-label="6-digit code"
        inputMode="numeric"
        autoComplete="one-time-code"
        color="background"
        value={code}
        onChangeText={(text) => onChange(parseCode(text, code))}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={styles.input}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  boxes: { flexDirection: 'row', gap: spacing.sm },
  box: {
    flex: 1,
    height: 64,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderRadius: radii.control,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  activeBox: { borderWidth: 2, borderColor: colors.primary },
  invalidBox: { borderWidth: 2, borderColor: colors.error },
  caret: { width: 2, height: 28, backgroundColor: colors.primary },
  // iOS sends no touches to a view whose opacity is 0.01 or less.
  input: { ...StyleSheet.absoluteFill, opacity: 0.02 },
}));
