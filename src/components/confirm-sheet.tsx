import type { ReactElement } from 'react';

import { Button, type ButtonVariant } from './button';
import { Sheet } from './sheet';
import { Text } from './text';

interface ConfirmSheetProps {
  isVisible: boolean;
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  /** The variant of the confirming button. `session` also dims the sheet. */
  variant?: ButtonVariant;
  isLoading?: boolean;
  onConfirm: () => unknown;
  onCancel: () => void;
}

export function ConfirmSheet({
  isVisible,
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  variant = 'destructive',
  isLoading,
  onConfirm,
  onCancel,
}: ConfirmSheetProps): ReactElement {
  const isDim = variant === 'session';
  const textColor = isDim ? 'sessionSecondary' : 'secondary';
  return (
    <Sheet
      isVisible={isVisible}
      title={title}
      onClose={onCancel}
      hasCloseButton={false}
      isDim={isDim}
      footer={
        <>
          <Button
            label={confirmLabel}
            variant={variant}
            isLoading={isLoading}
            onPress={onConfirm}
          />
          <Button label={cancelLabel} variant="text" color={textColor} onPress={onCancel} />
        </>
      }
    >
      <Text color={textColor}>{message}</Text>
    </Sheet>
  );
}
