/**
 * The script at index N upgrades the schema from version N to N + 1. A released script is never
 * edited; append a new one instead.
 */
export const MIGRATIONS: readonly string[] = [
  `
  CREATE TABLE projects (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL,
    description TEXT NOT NULL,
    siteRef TEXT NOT NULL,
    isDefault INTEGER NOT NULL,
    createdAt TEXT NOT NULL,
    updatedAt TEXT NOT NULL,
    coverPhotoId TEXT,
    nextPhotoNumber INTEGER NOT NULL,
    foldedName TEXT NOT NULL UNIQUE,
    searchText TEXT NOT NULL
  ) STRICT;
  CREATE INDEX projects_by_update ON projects (updatedAt, id);

  CREATE TABLE photos (
    id TEXT PRIMARY KEY,
    projectId TEXT NOT NULL REFERENCES projects (id),
    photoNumber INTEGER NOT NULL,
    capturedAt TEXT NOT NULL,
    tzOffsetMin INTEGER NOT NULL,
    locationStatus TEXT NOT NULL,
    lat REAL,
    lon REAL,
    accuracyM REAL,
    altitudeM REAL,
    isExternalSource INTEGER NOT NULL,
    headingDeg REAL,
    isHeadingMagnetic INTEGER NOT NULL,
    tiltDeg REAL,
    note TEXT NOT NULL,
    customText TEXT NOT NULL,
    address TEXT,
    isAddressEntered INTEGER NOT NULL,
    weatherText TEXT,
    tempC REAL,
    isWeatherEntered INTEGER NOT NULL,
    nearestPlace TEXT NOT NULL,
    -- Not a foreign key: the parts of an archive are restored in any order.
    retakeOfPhotoId TEXT,
    originalUri TEXT NOT NULL,
    originalByteCount INTEGER NOT NULL,
    originalSha256 TEXT,
    stampedUri TEXT,
    previewUri TEXT,
    thumbnailUri TEXT,
    stampedByteCount INTEGER NOT NULL,
    previewByteCount INTEGER NOT NULL,
    width INTEGER NOT NULL,
    height INTEGER NOT NULL,
    status TEXT NOT NULL,
    failureMessage TEXT,
    cameraFilePath TEXT,
    isRestampQueued INTEGER NOT NULL,
    renderAttemptCount INTEGER NOT NULL,
    addressStatus TEXT NOT NULL,
    weatherStatus TEXT NOT NULL,
    isWeatherRequested INTEGER NOT NULL,
    lookupAttemptCount INTEGER NOT NULL,
    localDay TEXT NOT NULL,
    searchText TEXT NOT NULL,
    logoUri TEXT,
    stampedText TEXT,
    quality TEXT NOT NULL,
    templateId TEXT NOT NULL,
    templateSnapshot TEXT NOT NULL,
    CHECK (status <> 'complete' OR stampedUri IS NOT NULL)
  ) STRICT;
  CREATE INDEX photos_by_project ON photos (projectId, capturedAt, id, localDay);
  -- Includes the searched columns, so that a search scans this index instead of the table.
  CREATE INDEX photos_by_day ON photos (localDay, capturedAt, id, projectId, searchText);
  CREATE INDEX photos_by_logo ON photos (logoUri) WHERE logoUri IS NOT NULL;
  CREATE INDEX photos_by_retake ON photos (retakeOfPhotoId) WHERE retakeOfPhotoId IS NOT NULL;
  CREATE INDEX photos_unfinished ON photos (id) WHERE status <> 'complete' OR isRestampQueued;
  CREATE INDEX photos_with_running_lookup ON photos (id)
    WHERE addressStatus = 'pending' OR weatherStatus = 'pending';
  CREATE INDEX photos_with_queued_lookup ON photos (lookupAttemptCount, capturedAt DESC)
    WHERE lat IS NOT NULL
      AND (addressStatus = 'unavailable' OR (weatherStatus = 'unavailable' AND isWeatherRequested));

  CREATE TABLE templates (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL,
    style TEXT NOT NULL,
    logoUri TEXT
  ) STRICT;

  CREATE TABLE export_jobs (
    id TEXT PRIMARY KEY,
    projectId TEXT NOT NULL REFERENCES projects (id),
    format TEXT NOT NULL,
    state TEXT NOT NULL,
    fileUri TEXT,
    createdAt TEXT NOT NULL,
    options TEXT NOT NULL,
    parts TEXT NOT NULL,
    skippedPhotos TEXT NOT NULL,
    warnings TEXT NOT NULL,
    photoIds TEXT NOT NULL
  ) STRICT;

  CREATE TABLE settings (
    id TEXT PRIMARY KEY CHECK (id = 'settings'),
    defaultTemplateId TEXT NOT NULL REFERENCES templates (id),
    quality TEXT NOT NULL,
    saveToGallery INTEGER NOT NULL,
    weatherEnabled INTEGER NOT NULL,
    lastProjectId TEXT NOT NULL REFERENCES projects (id),
    adFree INTEGER NOT NULL
  ) STRICT;

  CREATE TABLE scheduled_deletions (path TEXT PRIMARY KEY) STRICT, WITHOUT ROWID;
  `,
];
