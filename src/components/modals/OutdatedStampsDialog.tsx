import { AppText } from '@/components/shared/AppText';
import { Button } from '@/components/shared/Button';
import { formatCount } from '@/utils/quantities';

import { Dialog } from './Dialog';

interface OutdatedStampsDialogProps {
  photoCount: number;
  isBusy?: boolean;
  onUpdate: () => void;
  onSendUnchanged: () => void;
  onClose: () => void;
}

export function OutdatedStampsDialog({
  photoCount,
  isBusy,
  onUpdate,
  onSendUnchanged,
  onClose,
}: OutdatedStampsDialogProps) {
  const isSingle = photoCount === 1;
  return (
    <Dialog
      title={isSingle ? 'Update the stamp first?' : 'Update the stamps first?'}
      onClose={onClose}
    >
      <AppText>
        An edit, move or rename has changed what the stamp would say on{' '}
        {formatCount(photoCount, 'photo')}.
      </AppText>
      <Button
        variant="primary"
        label={isSingle ? 'Update stamp' : 'Update stamps'}
        isBusy={isBusy}
        onPress={onUpdate}
      />
      <Button
        label={isSingle ? 'Send as it is' : 'Send as they are'}
        disabled={isBusy}
        onPress={onSendUnchanged}
      />
    </Dialog>
  );
}
