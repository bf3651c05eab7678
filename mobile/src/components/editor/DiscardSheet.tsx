import { ConfirmationSheet } from '../ui';

interface DiscardSheetProps {
  isVisible: boolean;
  onDiscard(): void;
  onKeepEditing(): void;
}

export function DiscardSheet({ isVisible, onDiscard, onKeepEditing }: DiscardSheetProps) {
  return (
    <ConfirmationSheet
      isVisible={isVisible}
      icon="pencil-off-outline"
      title="Discard your changes?"
      message="They have not been saved."
      confirmLabel="Discard changes"
      cancelLabel="Keep editing"
      onConfirm={onDiscard}
      onCancel={onKeepEditing}
    />
  );
}
