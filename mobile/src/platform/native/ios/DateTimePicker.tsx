import SystemDateTimePicker from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import type { DateTimePickerProps } from '../..';
import { BottomSheet, Button } from '../../../components/ui';
import { useTheme } from '../../../theme';

/** The iOS picker is an inline view without buttons, so it is shown in a sheet. */
export function DateTimePicker({ mode, value, onConfirm, onCancel }: DateTimePickerProps) {
  const { colors, isDark } = useTheme();
  const [selectedValue, setSelectedValue] = useState(value);

  return (
    <BottomSheet
      isVisible
      title={mode === 'date' ? 'Choose a date' : 'Choose a time'}
      onClose={onCancel}
    >
      <SystemDateTimePicker
        mode={mode}
        display={mode === 'date' ? 'inline' : 'spinner'}
        value={selectedValue}
        onValueChange={(_event, date) => setSelectedValue(date)}
        accentColor={colors.primary}
        themeVariant={isDark ? 'dark' : 'light'}
        style={styles.picker}
      />
      <Button label="Done" onPress={() => onConfirm(selectedValue)} />
      <Button label="Cancel" variant="tonal" onPress={onCancel} />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({ picker: { alignSelf: 'center' } });
