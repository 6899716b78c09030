import { create } from 'zustand';

import type { Notice } from '@/types/event.types';

const DURATIONS_MS: Record<Notice['severity'], number> = {
  success: 2500,
  info: 4000,
  warning: 6000,
  error: 6000,
};

export const useToastStore = create<{ notice: Notice | null }>(() => ({ notice: null }));

let hideTimer: ReturnType<typeof setTimeout> | undefined;

export function showToast(notice: Notice): void {
  clearTimeout(hideTimer);
  useToastStore.setState({ notice });
  hideTimer = setTimeout(
    () => useToastStore.setState({ notice: null }),
    DURATIONS_MS[notice.severity],
  );
}
