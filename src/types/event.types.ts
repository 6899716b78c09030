import type { Emitter } from 'mitt';

import type { StoragePath } from './file.types';

export type Unsubscribe = () => void;

export interface Notice {
  severity: 'info' | 'success' | 'warning' | 'error';
  message: string;
  imagePath?: StoragePath;
}

export type DataChangeEvent =
  'projectsChanged' | 'photosChanged' | 'templatesChanged' | 'exportsChanged' | 'settingsChanged';

/** Services emit a data change after its commit, and a notice for background results. */
export type AppEvents = Emitter<Record<DataChangeEvent, undefined> & { notice: Notice }>;
