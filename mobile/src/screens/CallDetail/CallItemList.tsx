import { StyleSheet } from 'react-native';
import { CallItemCard } from '../../components/callItem/CallItemCard';
import { formatCount } from '../../domain/formatCount';
import { EmptyCard } from '../../components/EmptyCard';
import { SuggestionCard } from '../../components/SuggestionCard';
import { Button, Section, showToast } from '../../components/ui';
import type { Call, CallItem, WithContact } from '../../domain/records';
import { useAction } from '../../hooks/useAction';
import { useServices } from '../../hooks/useServices';
import { spacing } from '../../theme';

export function CallItemList({ call }: { call: WithContact<Call> }) {
  const { items } = call;
  if (items.length === 0 && call.status !== 'done') return null;

  const suggestions = items.filter((item) => item.outcome === 'suggested');
  const settledItems = items.filter((item) => item.outcome !== 'suggested');

  return (
    <Section
      title="Found in this call"
      detail={items.length > 0 ? formatCount(items.length, 'item') : undefined}
    >
      {suggestions.map((item) => (
        <SuggestionCard key={item.id} call={call} item={item} />
      ))}
      {settledItems.map((item) => (
        <CallItemCard key={item.id} item={item}>
          {(item.outcome === 'added' || item.outcome === 'updated') && <UndoButton item={item} />}
        </CallItemCard>
      ))}
      {items.length === 0 && (
        <EmptyCard
          icon="text-search"
          title="No appointments or tasks"
          message="None were heard in this call."
        />
      )}
    </Section>
  );
}

function UndoButton({ item }: { item: CallItem }) {
  const { callItems } = useServices();
  const undo = useAction(async () => {
    await callItems.undoItem(item.callId, item.id);
    showToast({ message: 'Change undone' });
  });

  return (
    <Button
      label="Undo"
      aria-label={`Undo ${item.title}`}
      icon="undo"
      variant="text"
      size="compact"
      isLoading={undo.isPending}
      onPress={undo.run}
      style={styles.undoButton}
    />
  );
}

const styles = StyleSheet.create({
  undoButton: {
    alignSelf: 'flex-end',
    marginTop: -spacing.sm,
    marginBottom: -spacing.md,
    marginRight: -spacing.md,
  },
});
