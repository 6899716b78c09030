import { palette } from '@/theme/theme';
import type { Notice } from '@/types/event.types';

import type { IconName } from './Icon';

export const SEVERITY_STYLES: Record<Notice['severity'], { color: string; icon: IconName }> = {
  info: { color: palette.sky, icon: 'info-outline' },
  success: { color: palette.green, icon: 'check-circle-outline' },
  warning: { color: palette.amber, icon: 'warning-amber' },
  error: { color: palette.dangerOnNavy, icon: 'error-outline' },
};
