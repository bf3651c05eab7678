import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';
import { uses24HourClock } from 'react-native-localize';
import type { DateTimePickerProps } from '../..';

/** Opens the dialog once. The library's component would reset it on each render of its parent. */
export function DateTimePicker({ mode, value, onConfirm, onCancel }: DateTimePickerProps) {
  const getValue = useEffectEvent(() => value);
  const handleConfirm = useEffectEvent(onConfirm);
  const handleCancel = useEffectEvent(onCancel);

  useEffect(() => {
    DateTimePickerAndroid.open({
      mode,
      value: getValue(),
      is24Hour: uses24HourClock(),
      onValueChange: (_event, date) => handleConfirm(date),
      onDismiss: () => handleCancel(),
    });
    return () => void DateTimePickerAndroid.dismiss(mode);
  }, [mode]);

  return null;
}
