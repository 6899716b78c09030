import pTimeout from 'p-timeout';

/** React Native's `AbortSignal` has no `throwIfAborted`. */
export function throwIfAborted(signal: AbortSignal): void {
  if (signal.aborted) {
    throw new Error('The operation was aborted through its signal');
  }
}

export function rejectOnAbort<Result>(
  promise: Promise<Result>,
  signal: AbortSignal,
): Promise<Result> {
  return pTimeout(promise, { milliseconds: Infinity, signal });
}
