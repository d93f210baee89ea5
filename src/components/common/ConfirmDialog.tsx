import { Dialog } from './Dialog';
import { DialogForm } from './DialogForm';

interface ConfirmDialogProps {
  title: string;
  message: string;
  confirmLabel: string;
  onConfirm: () => void;
  /** Called after either choice. */
  onClose: () => void;
}

/** Asks before a destructive action. */
export function ConfirmDialog({ title, message, confirmLabel, onConfirm, onClose }: ConfirmDialogProps) {
  function handleConfirm() {
    onClose();
    onConfirm();
  }

  return (
    <Dialog title={title} message={message} onDismiss={onClose}>
      <DialogForm isDestructive confirmLabel={confirmLabel} onConfirm={handleConfirm} onCancel={onClose} />
    </Dialog>
  );
}
