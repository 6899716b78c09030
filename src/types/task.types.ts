export interface TaskProgress {
  completedCount: number;
  totalCount: number;
}

/** Lets the caller observe and cancel a long-running task. */
export interface TaskControl {
  signal: AbortSignal;
  onProgress: (progress: TaskProgress) => void;
}
