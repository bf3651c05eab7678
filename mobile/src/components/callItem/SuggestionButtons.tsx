import { StyleSheet, View } from 'react-native';
import type { TimeCorrection } from '../../domain/merge/suggestions';
import type { CallItem } from '../../domain/records';
import { useAction } from '../../hooks/useAction';
import { useServices } from '../../hooks/useServices';
import { spacing } from '../../theme';
import { Button, ButtonRow, showToast } from '../ui';

interface SuggestionButtonsProps {
  item: CallItem;
  correction: TimeCorrection | undefined;
}

export function SuggestionButtons({ item, correction }: SuggestionButtonsProps) {
  const { callItems } = useServices();
  const { callId, id, kind, title } = item;
  const hasTarget = item.targetId !== null;
  const acceptLabel = hasTarget ? 'Apply' : 'Add';

  const dismiss = useAction(() => callItems.dismissSuggestion(callId, id));
  const accept = useAction(async () => {
    await callItems.acceptSuggestion(callId, id, correction);
    showToast({ message: describeAcceptance(item) });
  });
  const addAsNew = useAction(async () => {
    await callItems.addSuggestionAsNew(callId, id, correction);
    showToast({ message: 'Event added' });
  });

  return (
    <View style={styles.buttons}>
      <ButtonRow>
        <Button
          label="Dismiss"
          aria-label={`Dismiss ${title}`}
          variant="tonal"
          size="compact"
          onPress={dismiss.run}
        />
        <Button
          label={acceptLabel}
          aria-label={`${acceptLabel} ${title}`}
          size="compact"
          haptic="medium"
          isLoading={accept.isPending}
          onPress={accept.run}
        />
      </ButtonRow>
      {hasTarget && kind === 'event_update' && (
        <Button
          label="Add as a new event"
          variant="text"
          size="compact"
          isLoading={addAsNew.isPending}
          onPress={addAsNew.run}
          style={styles.lastButton}
        />
      )}
    </View>
  );
}

function describeAcceptance({ kind, targetId }: CallItem): string {
  if (kind === 'event_cancel') return 'Event cancelled';
  return `${kind === 'task' ? 'Task' : 'Event'} ${targetId === null ? 'added' : 'updated'}`;
}

const styles = StyleSheet.create({
  buttons: { gap: spacing.xs, marginTop: spacing.xs },
  lastButton: { marginBottom: -spacing.sm },
});
