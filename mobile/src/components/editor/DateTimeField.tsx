import { useState } from 'react';
import { Keyboard, View } from 'react-native';
import { formatShortDate, formatTime } from '../../domain/dateFormat';
import type { Instant } from '../../domain/records';
import { useLocale } from '../../hooks/useLocale';
import { useNow } from '../../hooks/useNow';
import { usePlatform } from '../../hooks/usePlatform';
import type { DateTimePickerProps } from '../../platform';
import { createThemedStyles, radii, sizes, spacing } from '../../theme';
import { FieldError, IconButton, Text, Touchable } from '../ui';
import { combineDayAndTime } from './timeEdits';

type PickerMode = DateTimePickerProps['mode'];

/** Aligns the buttons of adjacent fields in columns. */
const MIN_BUTTON_WIDTHS: Record<PickerMode, number> = { date: 124, time: 104 };

interface DateTimeFieldProps {
  label: string;
  value: Instant | null;
  showsTime: boolean;
  error?: string;
  onChange(value: Instant): void;
  /** Makes the field optional. */
  optional?: {
    addLabel: string;
    removeLabel: string;
    /** The picker that `addLabel` opens, and the value that it starts from. */
    initialMode: PickerMode;
    initialValue: Instant;
    onRemove(): void;
  };
}

/** A row with a date button and a time button, each of which opens the system's picker. */
export function DateTimeField(props: DateTimeFieldProps) {
  const { label, value, showsTime, error, onChange, optional } = props;
  const styles = useStyles();
  const { DateTimePicker } = usePlatform();
  const now = useNow();
  const locale = useLocale();
  const [pickerMode, setPickerMode] = useState<PickerMode | null>(null);
  const pickerValue = new Date(value ?? optional?.initialValue ?? now);

  function confirmPicker(picked: Date) {
    setPickerMode(null);
    onChange(
      pickerMode === 'date'
        ? combineDayAndTime(picked, pickerValue)
        : combineDayAndTime(pickerValue, picked),
    );
  }

  function renderButton(mode: PickerMode, text: string, ariaLabel = `${label} ${mode}, ${text}`) {
    function openPicker() {
      Keyboard.dismiss();
      setPickerMode(mode);
    }
    return (
      <Touchable
        aria-label={ariaLabel}
        onPress={openPicker}
        style={[
          styles.button,
          { minWidth: MIN_BUTTON_WIDTHS[mode] },
          error !== undefined && styles.invalidButton,
        ]}
      >
        <Text weight="semibold" color={error ? 'error' : 'primaryText'}>
          {text}
        </Text>
      </Touchable>
    );
  }

  return (
    <View style={styles.field}>
      <View style={styles.row}>
        <View style={styles.label}>
          <Text weight="semibold">{label}</Text>
          {optional && value !== null && (
            <View style={styles.removeButton}>
              <IconButton
                icon="close-circle-outline"
                color="textSecondary"
                label={optional.removeLabel}
                onPress={optional.onRemove}
              />
            </View>
          )}
        </View>
        <View style={styles.buttons}>
          {value === null &&
            optional &&
            renderButton(optional.initialMode, optional.addLabel, optional.addLabel)}
          {value !== null && renderButton('date', formatShortDate(value, now, locale))}
          {value !== null && showsTime && renderButton('time', formatTime(value, locale))}
        </View>
      </View>
      <FieldError message={error} />
      {pickerMode && (
        <DateTimePicker
          mode={pickerMode}
          value={pickerValue}
          onConfirm={confirmPicker}
          onCancel={() => setPickerMode(null)}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, isLargeText }) => ({
  field: {
    paddingLeft: spacing.lg,
    paddingRight: spacing.md,
    paddingVertical: spacing.sm,
    gap: spacing.xs,
  },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    rowGap: spacing.xs,
  },
  label: { flexDirection: 'row', alignItems: 'center', minWidth: 76 },
  removeButton: { marginLeft: -spacing.sm, marginRight: -spacing.xs },
  buttons: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.xs + 2,
    maxWidth: '100%',
    flexGrow: isLargeText ? 1 : 0,
  },
  button: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: sizes.touchTarget,
    paddingHorizontal: isLargeText ? spacing.lg : spacing.sm,
    borderRadius: radii.tile,
    backgroundColor: colors.surfaceVariant,
  },
  invalidButton: { backgroundColor: colors.errorContainer },
}));
