import type { Rect } from './geometry.types';
import type { PhotoAnnotations, Readings } from './photo.types';
import type { StampFieldKey, StampFontFamily } from './template.types';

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

export interface StampText {
  content: string;
  fontFamily: StampFontFamily;
  fontWeight: 'Regular' | 'Bold';
  fontSize: number;
  lineHeight: number;
  maxWidth: number;
  /** Whether the text ends with an ellipsis after three lines. */
  isTruncated: boolean;
}

export interface TextBox extends Rect {
  text: StampText;
}
