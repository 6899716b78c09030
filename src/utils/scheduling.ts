export function waitForDuration(durationMs: number): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, durationMs));
}

/** Lets touches and timers run. `setImmediate` does not: React Native makes it a microtask. */
export function yieldToEventLoop(): Promise<void> {
  return waitForDuration(0);
}
