import type { Ref } from 'react';
import {
  Text as NativeText,
  StyleSheet,
  TextInput,
  type TextInputProps,
  type TextProps as NativeTextProps,
} from 'react-native';
import { useTheme, type ColorName, type FontWeight, type TextVariant } from '../../theme';

interface TypographyProps {
  variant?: TextVariant;
  weight?: FontWeight;
  color?: ColorName;
}

export interface TextProps extends NativeTextProps, TypographyProps {
  align?: 'left' | 'center' | 'right';
}

/** Native font scaling is off here and in `Input`, because the theme includes the system scale. */
export function Text({
  variant = 'body',
  weight,
  color = 'text',
  align,
  style,
  ...props
}: TextProps) {
  const { colors, getTextStyle } = useTheme();
  return (
    <NativeText
      allowFontScaling={false}
      style={[getTextStyle(variant, weight), { color: colors[color], textAlign: align }, style]}
      {...props}
    />
  );
}

export interface InputProps extends TextInputProps, TypographyProps {
  ref?: Ref<TextInput>;
}

export function Input({ variant = 'body', weight, color = 'text', style, ...props }: InputProps) {
  const { colors, getTextStyle, isDark } = useTheme();
  // iOS misaligns a single-line input that has a line height.
  const { lineHeight, ...font } = getTextStyle(variant, weight);
  return (
    <TextInput
      allowFontScaling={false}
      placeholderTextColor={colors.textSecondary}
      cursorColor={colors.primary}
      selectionHandleColor={colors.primary}
      keyboardAppearance={isDark ? 'dark' : 'light'}
      style={[
        styles.input,
        font,
        { color: colors[color] },
        props.multiline && [styles.multiline, { lineHeight }],
        style,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  input: { padding: 0, minWidth: 0, outlineStyle: 'solid', outlineWidth: 0 },
  multiline: { textAlignVertical: 'top' },
});
