import type { StoragePath } from './file.types';
import type { PhotoQuality } from './settings.types';
import type { StampStyle } from './template.types';

export interface CaptureTime {
  /** ISO 8601 in UTC, with milliseconds. */
  capturedAt: string;
  /** UTC offset at the capture location, positive east of Greenwich. */
  tzOffsetMin: number;
}

export interface Coordinates {
  lat: number;
  lon: number;
}

/** `lat` and `lon` are non-null exactly when the status is `ok`. */
export type LocationStatus = 'ok' | 'no-gps' | 'off';

/** Sensor values frozen at the shutter. They are never edited. Unknown is null, never 0. */
export interface Readings extends CaptureTime {
  locationStatus: LocationStatus;
  lat: number | null;
  lon: number | null;
  accuracyM: number | null;
  /** Above sea level. */
  altitudeM: number | null;
  /** The fix came from a mock provider, such as a survey receiver. */
  isExternalSource: boolean;
  /** Bearing of the lens in [0, 360). */
  headingDeg: number | null;
  /** True when no declination was available to correct `headingDeg` to true north. */
  isHeadingMagnetic: boolean;
  tiltDeg: number | null;
}

export interface NearestPlace {
  name: string;
  distanceM: number;
  /** Bearing from the place to the photo: 45 reads "NE of <name>". */
  bearingDeg: number;
}

/** The text of a photo that does not come from sensors. */
export interface PhotoAnnotations {
  note: string;
  customText: string[];
  address: string | null;
  isAddressEntered: boolean;
  weatherText: string | null;
  tempC: number | null;
  isWeatherEntered: boolean;
  nearestPlace: NearestPlace | null;
}

export type PhotoStatus = 'pending' | 'complete' | 'failed';
type LookupStatus = 'ok' | 'pending' | 'unavailable';

/** The output of a stamp render. The paths are null until the first render succeeds. */
interface StampedFiles {
  stampedUri: StoragePath | null;
  /** The stamped picture at 1600 px on its long side. */
  previewUri: StoragePath | null;
  thumbnailUri: StoragePath | null;
  stampedByteCount: number;
  previewByteCount: number;
  /** Upright pixel dimensions; 0 until the first render succeeds. */
  width: number;
  height: number;
  /** The serialized lines that were rendered, used to detect an outdated stamp. */
  stampedText: string | null;
}

/** Persistent state of the stamp and lookup queues. */
interface PhotoQueueState {
  status: PhotoStatus;
  /** User-facing cause of the last failed save or render. */
  failureMessage: string | null;
  /** The camera's temporary file, recorded only when moving it into storage failed. */
  cameraFilePath: StoragePath | null;
  isRestampQueued: boolean;
  /** Renders started since the last success or manual retry. It limits a crash loop. */
  renderAttemptCount: number;
  addressStatus: LookupStatus;
  weatherStatus: LookupStatus;
  /** Whether weather was switched on at capture. */
  isWeatherRequested: boolean;
  lookupAttemptCount: number;
}

export interface Photo extends Readings, PhotoAnnotations, StampedFiles, PhotoQueueState {
  id: string;
  projectId: string;
  photoNumber: number;
  originalUri: StoragePath;
  originalByteCount: number;
  /** Lowercase hexadecimal. Null until the stamp queue first reads the original. */
  originalSha256: string | null;
  templateId: string;
  templateSnapshot: StampStyle;
  /** The setting at capture, so that a later re-stamp cannot lower it. */
  quality: PhotoQuality;
  /** The earlier photo that this one repeats. It may have been deleted, or not be restored yet. */
  retakeOfPhotoId: string | null;
}

/** What the user has chosen in Camera for the next photo. */
export type CaptureTarget = Pick<Photo, 'projectId' | 'templateId' | 'note' | 'retakeOfPhotoId'>;

/** The editable text of a photo, as the user types it. */
export interface PhotoTextFields {
  note: string;
  /** One custom line per line of text. */
  customText: string;
  address: string;
  weather: string;
}

export type PhotoTextErrors = Partial<Record<keyof PhotoTextFields, string>>;

export interface PhotoDetailRow {
  label: string;
  text: string;
}

export type OriginalIntegrity = 'intact' | 'altered' | 'missing' | 'unknown';

/** The columns that a grid cell or list row needs. */
export interface PhotoSummary extends CaptureTime {
  id: string;
  projectName: string;
  photoNumber: number;
  status: PhotoStatus;
  thumbnailUri: StoragePath | null;
  note: string;
  /** `yyyy-MM-dd` in the photo's own time zone. */
  localDay: string;
}

/** Inclusive range of `yyyy-MM-dd` days, compared with each photo's own local day. */
export interface DayRange {
  startDay: string;
  endDay: string;
}

export interface PhotoFilter {
  /** When omitted, all projects are listed, ordered by local day first. */
  projectId?: string;
  dayRange?: DayRange;
  searchText?: string;
}
