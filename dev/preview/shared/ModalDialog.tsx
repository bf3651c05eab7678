import type { ReactNode } from 'react';

interface ModalDialogProps {
  label: string;
  className: string;
  onClose(): void;
  children: ReactNode;
}

const openDialog = (dialog: HTMLDialogElement | null) => dialog?.showModal();

/** Uses the browser's top layer, which covers the app's own sheets and escapes their focus trap. */
export function ModalDialog({ label, className, onClose, children }: ModalDialogProps) {
  return (
    <dialog ref={openDialog} aria-label={label} className={className} onClose={onClose}>
      {children}
    </dialog>
  );
}
