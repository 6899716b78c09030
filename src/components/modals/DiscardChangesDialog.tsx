import { AppText } from '@/components/shared/AppText';
import type { LeaveGuard } from '@/hooks/shared/useLeaveGuard';

import { Dialog } from './Dialog';

export function DiscardChangesDialog({ guard }: { guard: LeaveGuard }) {
  if (!guard.isAsking) {
    return null;
  }
  return (
    <Dialog
      title="Discard changes?"
      closeLabel="Keep editing"
      onClose={guard.cancelLeaving}
      confirmButton={{ label: 'Discard', variant: 'danger', onPress: guard.confirmLeaving }}
    >
      <AppText>Your changes have not been saved.</AppText>
    </Dialog>
  );
}
