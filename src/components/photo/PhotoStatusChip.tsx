import { StatusChip } from '@/components/shared/StatusChip';
import { palette } from '@/theme/theme';
import type { PhotoStatus } from '@/types/photo.types';

export function PhotoStatusChip({ status }: { status: PhotoStatus }) {
  switch (status) {
    case 'pending':
      return <StatusChip text="Saving" icon="hourglass-top" color={palette.sky} />;
    case 'failed':
      return <StatusChip text="Failed" icon="error-outline" color={palette.dangerOnNavy} />;
    case 'complete':
      return null;
  }
}
