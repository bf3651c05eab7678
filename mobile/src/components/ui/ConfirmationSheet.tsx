import { BottomSheet, type BottomSheetProps } from './BottomSheet';
import { Button } from './Button';
import { FieldError } from './TextField';

interface ConfirmationSheetProps extends Omit<BottomSheetProps, 'onClose' | 'tone'> {
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  isPending?: boolean;
  isConfirmDisabled?: boolean;
  errorMessage?: string | null;
  onConfirm(): void;
  onCancel(): void;
}

export function ConfirmationSheet({
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive = true,
  isPending,
  isConfirmDisabled,
  errorMessage,
  onConfirm,
  onCancel,
  children,
  ...sheetProps
}: ConfirmationSheetProps) {
  return (
    <BottomSheet tone={isDestructive ? 'error' : 'primary'} onClose={onCancel} {...sheetProps}>
      {children}
      <FieldError message={errorMessage} />
      <Button
        label={confirmLabel}
        variant={isDestructive ? 'danger' : 'primary'}
        haptic="medium"
        isLoading={isPending}
        disabled={isConfirmDisabled}
        onPress={onConfirm}
      />
      <Button label={cancelLabel} variant="tonal" onPress={onCancel} />
    </BottomSheet>
  );
}
