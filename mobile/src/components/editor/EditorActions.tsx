import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import { Button, ButtonRow } from '../ui';

interface EditorActionsProps {
  /** The button that changes the record's status, such as "Mark cancelled". */
  statusLabel: string;
  onChangeStatus(): void;
  onDelete(): void;
}

export function EditorActions({ statusLabel, onChangeStatus, onDelete }: EditorActionsProps) {
  return (
    <View style={styles.actions}>
      <ButtonRow>
        <Button label={statusLabel} variant="tonal" haptic="light" onPress={onChangeStatus} />
        <Button label="Delete" icon="trash-can-outline" variant="dangerTonal" onPress={onDelete} />
      </ButtonRow>
    </View>
  );
}

const styles = StyleSheet.create({ actions: { marginTop: 'auto', paddingTop: spacing.md } });
