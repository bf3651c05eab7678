import { StyleSheet, View } from 'react-native';
import type { TimeCorrection } from '../../domain/merge/suggestions';
import { spacing } from '../../theme';
import { DateTimeField } from '../editor/DateTimeField';
import { Divider, SwitchItem } from '../ui';

interface TimeCorrectionFieldsProps {
  label: string;
  correction: TimeCorrection;
  onChange(correction: TimeCorrection): void;
}

export function TimeCorrectionFields({ label, correction, onChange }: TimeCorrectionFieldsProps) {
  return (
    <View style={styles.fields}>
      <Divider inset={spacing.lg} />
      <DateTimeField
        label={label}
        value={correction.at}
        showsTime={!correction.allDay}
        onChange={(at) => onChange({ ...correction, at })}
      />
      <Divider inset={spacing.lg} />
      <SwitchItem
        title="All day"
        value={correction.allDay}
        onChange={(allDay) => onChange({ ...correction, allDay })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  fields: { marginHorizontal: -spacing.lg, marginTop: spacing.sm, marginBottom: -spacing.sm },
});
