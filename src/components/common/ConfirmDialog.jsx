import { Button } from './Button';
import { Dialog } from './Dialog';

export function ConfirmDialog({
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive,
  isLoading,
  onConfirm,
  onCancel,
  ...dialogProps
}) {
  return (
    <Dialog
      tone={isDestructive ? 'error' : 'info'}
      {...dialogProps}
      onDismiss={onCancel}
      actions={
        <>
          <Button
            label={confirmLabel}
            variant={isDestructive ? 'danger' : 'primary'}
            isLoading={isLoading}
            onPress={onConfirm}
          />
          <Button label={cancelLabel} variant="outline" onPress={onCancel} />
        </>
      }
    />
  );
}
