import { EmptyState, PlainScreen } from '../../components/ui';

export function RecoveryScreen({ onRetry }: { onRetry(): void }) {
  return (
    <PlainScreen>
      <EmptyState
        icon="lifebuoy"
        title="Something went wrong"
        message="Ringnote ran into a problem. Everything you saved is still there."
        action={{ label: 'Restart Ringnote', icon: 'refresh', onPress: onRetry }}
      />
    </PlainScreen>
  );
}
