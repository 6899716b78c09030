import type { Emitter } from 'mitt';

import type { StoragePath } from './file.types';

export type Unsubscribe = () => void;

export interface Notice {
  severity: 'info' | 'success' | 'warning' | 'error';
  message: string;
  imagePath?: StoragePath;
}

/** Services emit `libraryChanged` after each commit, and `notice` for a background failure. */
export type AppEvents = Emitter<{ libraryChanged: undefined; notice: Notice }>;
