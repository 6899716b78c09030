import type { ReactNode } from 'react';

import { AppText } from '@/components/shared/AppText';
import { useAction } from '@/hooks/shared/useAction';

import { Dialog } from './Dialog';

interface DeleteDialogProps {
  title: string;
  message: string;
  isDisabled?: boolean;
  onDelete: () => Promise<void>;
  onClose: () => void;
  children?: ReactNode;
}

export function DeleteDialog({
  title,
  message,
  isDisabled,
  onDelete,
  onClose,
  children,
}: DeleteDialogProps) {
  const { runAction, isRunning } = useAction();
  return (
    <Dialog
      title={title}
      onClose={onClose}
      confirmButton={{
        label: 'Delete',
        variant: 'danger',
        disabled: isDisabled,
        isBusy: isRunning,
        onPress: () => runAction(() => onDelete().finally(onClose)),
      }}
    >
      <AppText>{message}</AppText>
      {children}
    </Dialog>
  );
}
