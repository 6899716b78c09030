import type { PhotoAnnotations, Readings } from './photo.types';
import type { StampFieldKey } from './template.types';

/** Every value that a stamp can show. */
export interface StampContent extends Readings, PhotoAnnotations {
  photoNumber: number;
  projectName: string;
  siteRef: string;
}

export interface StampLine {
  key: StampFieldKey;
  label: string;
  text: string;
}

export interface RenderedPhoto {
  stampedBytes: Uint8Array;
  previewBytes: Uint8Array;
  thumbnailBytes: Uint8Array;
  width: number;
  height: number;
}
