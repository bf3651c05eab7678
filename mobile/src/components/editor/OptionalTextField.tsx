import { useTheme } from '../../theme';
import { type IconName, Input } from '../ui';
import { FieldRow } from './FieldRow';

interface OptionalTextFieldProps {
  icon: IconName;
  label: string;
  placeholder: string;
  value: string | null;
  error?: string;
  allowsLineBreaks?: boolean;
  onChange(value: string | null): void;
}

export function OptionalTextField(props: OptionalTextFieldProps) {
  const { icon, label, placeholder, value, error, allowsLineBreaks = false, onChange } = props;
  const { lineHeight } = useTheme().getTextStyle('body');

  return (
    <FieldRow icon={icon} label={label} error={error}>
      <Input
        aria-label={label}
        multiline
        submitBehavior={allowsLineBreaks ? 'newline' : 'blurAndSubmit'}
        placeholder={placeholder}
        value={value ?? ''}
        onChangeText={(text) => onChange(text || null)}
        // The input extends over its label, which makes it a full-size touch target.
        style={{ marginTop: -lineHeight, paddingTop: lineHeight }}
      />
    </FieldRow>
  );
}
