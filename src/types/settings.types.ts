export type PhotoQuality = 'high' | 'max';

export interface Settings {
  defaultTemplateId: string;
  quality: PhotoQuality;
  saveToGallery: boolean;
  weatherEnabled: boolean;
  lastProjectId: string;
  adFree: boolean;
}
