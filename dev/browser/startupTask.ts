/** Work that needs the library to itself, and therefore runs before the app opens it. */
export type StartupTask =
  | { name: 'reinstall' }
  | { name: 'add-sample-project' }
  | { name: 'add-large-library'; projectCount: number; photoCount: number };

const STORAGE_KEY = 'startup-task';

export function reloadWithTask(task: StartupTask): void {
  sessionStorage.setItem(STORAGE_KEY, JSON.stringify(task));
  window.location.reload();
}

export function takePendingTask(): StartupTask | null {
  const task = JSON.parse(sessionStorage.getItem(STORAGE_KEY) ?? 'null') as StartupTask | null;
  sessionStorage.removeItem(STORAGE_KEY);
  return task;
}
