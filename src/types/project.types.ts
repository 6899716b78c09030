export interface ProjectFields {
  name: string;
  description: string;
  siteRef: string;
}

export interface Project extends ProjectFields {
  id: string;
  /** True only for "Unsorted", which cannot be renamed or deleted. */
  isDefault: boolean;
  createdAt: string;
  updatedAt: string;
  /** The cover that the user chose. When null, the newest photo is the cover. */
  coverPhotoId: string | null;
  /** Only ever increases, so that a photo number is never reused. */
  nextPhotoNumber: number;
}

export interface ProjectSummary extends Pick<Project, 'id' | 'name' | 'siteRef'> {
  photoCount: number;
  /** Local day of the newest photo, as `yyyy-MM-dd`. */
  lastCaptureDay: string | null;
  coverThumbnailUri: string | null;
}

export type ProjectFieldErrors = Partial<Record<keyof ProjectFields, string>>;
