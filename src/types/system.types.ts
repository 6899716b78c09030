import type { Unsubscribe } from './event.types';
import type { StampFontFamily } from './template.types';

export interface Printer {
  /** Prints self-contained HTML on A4 with no margins and resolves to a temporary PDF's URI. */
  printToFile(html: string): Promise<string>;
}

export interface ShareSheet {
  /** Also resolves when the user cancels, so callers cannot report that a file was sent. */
  shareFile(uri: string, mimeType: string): Promise<void>;
}

export interface Gallery {
  /** Asks for add-only access and resolves to whether it was granted. */
  requestPermission(): Promise<boolean>;
  saveImage(uri: string): Promise<void>;
}

export interface NetworkMonitor {
  watchConnection(onChange: (isConnected: boolean) => void): Unsubscribe;
}

export interface AppLifecycle {
  isForeground(): boolean;
  watchForeground(onChange: (isForeground: boolean) => void): Unsubscribe;
  /** Prevents the screen lock, which would suspend a long task, until the result is called. */
  keepScreenOn(): Unsubscribe;
  openSystemSettings(): Promise<void>;
}

export interface Haptics {
  playShutterFeedback(): void;
  playLevelFeedback(): void;
}

export interface Hasher {
  /** Resolves to lowercase hexadecimal. */
  computeSha256(bytes: Uint8Array): Promise<string>;
}

export type FontAssetName = `${StampFontFamily} ${'Regular' | 'Bold'}`;
export type BundledAssetName = FontAssetName | 'places';

export interface AssetReader {
  readAsset(name: BundledAssetName): Promise<Uint8Array>;
}
