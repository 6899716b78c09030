import { useFreeByteCount } from '@/hooks/shared/useFreeByteCount';
import { isStorageLow } from '@/services/storage/freeSpace';
import { useCameraStore } from '@/stores/cameraStore';
import { formatByteCount } from '@/utils/quantities';

export function useCameraWarnings(): string[] {
  const freeByteCount = useFreeByteCount();
  const isLocationApproximate = useCameraStore(({ sensors }) => sensors?.isLocationApproximate);
  const isCompassUnreliable = useCameraStore(({ sensors }) => sensors?.isCompassUnreliable);

  const warnings: string[] = [];
  if (isStorageLow(freeByteCount)) {
    warnings.push(`Storage is low: ${formatByteCount(freeByteCount)} of free space left`);
  }
  if (isLocationApproximate) {
    warnings.push('Allow precise location in the phone’s settings');
  }
  if (isCompassUnreliable) {
    warnings.push('Compass: move away from metal and wave a figure 8');
  }
  return warnings;
}
