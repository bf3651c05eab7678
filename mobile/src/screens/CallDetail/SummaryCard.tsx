import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { DiscardSheet } from '../../components/editor/DiscardSheet';
import { useDiscardGuard } from '../../components/editor/useDiscardGuard';
import { Button, ButtonRow, Card, Text, TextField } from '../../components/ui';
import type { Call } from '../../domain/records';
import { useAction } from '../../hooks/useAction';
import { useServices } from '../../hooks/useServices';
import { spacing } from '../../theme';

export function SummaryCard({ call }: { call: Call }) {
  const [isEditing, setIsEditing] = useState(false);
  const isProcessing = ['pending', 'uploading', 'analyzing'].includes(call.status);
  if (isProcessing && call.summary === null && !isEditing) return null;

  return (
    <Card padded style={styles.card}>
      <View style={styles.header}>
        <Text role="heading" variant="subtitle">
          Summary
        </Text>
        {!isEditing && (
          <Button
            label="Edit"
            aria-label="Edit summary"
            icon="pencil-outline"
            variant="text"
            size="compact"
            onPress={() => setIsEditing(true)}
            style={styles.editButton}
          />
        )}
      </View>
      {isEditing ? (
        <SummaryForm call={call} onClose={() => setIsEditing(false)} />
      ) : (
        <Text selectable variant="paragraph" color={call.summary ? 'text' : 'textSecondary'}>
          {call.summary ?? 'No summary. You can write your own.'}
        </Text>
      )}
    </Card>
  );
}

function SummaryForm({ call, onClose }: { call: Call; onClose(): void }) {
  const { calls } = useServices();
  const [initialText] = useState(call.summary ?? '');
  const [text, setText] = useState(initialText);
  const [isConfirmingCancel, setIsConfirmingCancel] = useState(false);
  const hasChanges = text !== initialText;
  const guard = useDiscardGuard(hasChanges);

  const save = useAction(
    async () => {
      if (hasChanges) await calls.updateSummary(call.id, text);
      onClose();
    },
    { errorDisplay: 'inline' },
  );

  function keepEditing() {
    setIsConfirmingCancel(false);
    guard.cancelExit();
  }

  return (
    <>
      <TextField
        label="Summary"
        isLabelHidden
        multiline
        autoFocus
        value={text}
        error={save.errorMessage}
        onChangeText={setText}
      />
      <ButtonRow>
        <Button
          label="Cancel"
          variant="tonal"
          size="compact"
          onPress={hasChanges ? () => setIsConfirmingCancel(true) : onClose}
        />
        <Button
          label="Save"
          size="compact"
          haptic="medium"
          isLoading={save.isPending}
          onPress={save.run}
        />
      </ButtonRow>
      <DiscardSheet
        isVisible={isConfirmingCancel || guard.isExitBlocked}
        onDiscard={isConfirmingCancel ? onClose : guard.confirmExit}
        onKeepEditing={keepEditing}
      />
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  header: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  editButton: { marginVertical: -spacing.md, marginRight: -spacing.md },
});
