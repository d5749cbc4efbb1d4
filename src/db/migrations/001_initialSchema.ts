/**
 * Synced tables have no foreign keys, because a pull can deliver a child before its parent.
 * Columns are named like record fields, so that a selected row needs no mapping beyond its booleans.
 */
export const INITIAL_SCHEMA = `
CREATE TABLE profiles (
    id TEXT PRIMARY KEY,
    trailName TEXT NOT NULL DEFAULT '',
    bio TEXT,
    statusMessage TEXT,
    avatarPhotoId TEXT,
    distanceUnit TEXT NOT NULL,
    timeZone TEXT NOT NULL,
    updatedAt TEXT NOT NULL,
    deletedAt TEXT
) STRICT;

CREATE TABLE privacySettings (
    id TEXT PRIMARY KEY,
    profileVisibility TEXT NOT NULL,
    locationVisibility TEXT NOT NULL,
    sharingEnabled INTEGER NOT NULL,
    updatedAt TEXT NOT NULL,
    deletedAt TEXT
) STRICT;

CREATE TABLE hikes (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL,
    trailName TEXT NOT NULL,
    direction TEXT NOT NULL,
    status TEXT NOT NULL,
    plannedMiles REAL,
    startDate TEXT,
    endDate TEXT,
    updatedAt TEXT NOT NULL,
    deletedAt TEXT
) STRICT;

CREATE TABLE sections (
    id TEXT PRIMARY KEY,
    hikeId TEXT NOT NULL,
    name TEXT NOT NULL,
    miles REAL NOT NULL,
    completed INTEGER NOT NULL,
    completedAt TEXT,
    sortIndex INTEGER NOT NULL,
    updatedAt TEXT NOT NULL,
    deletedAt TEXT
) STRICT;
CREATE INDEX sectionsByHike ON sections (hikeId, sortIndex);

CREATE TABLE dayLogs (
    id TEXT PRIMARY KEY,
    hikeId TEXT NOT NULL,
    date TEXT NOT NULL,
    startMile REAL,
    endMile REAL,
    miles REAL NOT NULL,
    campName TEXT,
    isDescending INTEGER NOT NULL,
    isEstimated INTEGER NOT NULL,
    updatedAt TEXT NOT NULL,
    deletedAt TEXT,
    notes TEXT NOT NULL
) STRICT;
CREATE INDEX dayLogsByHike ON dayLogs (hikeId, date, miles, isEstimated, deletedAt) WHERE deletedAt IS NULL;
CREATE INDEX dayLogsByDate ON dayLogs (date) WHERE deletedAt IS NULL;
CREATE INDEX deletedDayLogs ON dayLogs (deletedAt) WHERE deletedAt IS NOT NULL;

CREATE TABLE dayLogSearchTexts (dayLogId TEXT PRIMARY KEY, foldedText TEXT NOT NULL) STRICT;
CREATE TRIGGER removeStaleSearchText AFTER UPDATE OF notes, campName ON dayLogs BEGIN
    DELETE FROM dayLogSearchTexts WHERE dayLogId = old.id;
END;

CREATE TABLE trailGhosts (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL,
    note TEXT,
    photoId TEXT,
    updatedAt TEXT NOT NULL,
    deletedAt TEXT
) STRICT;

CREATE TABLE photos (
    id TEXT PRIMARY KEY,
    dayLogId TEXT,
    ghostId TEXT,
    width INTEGER NOT NULL,
    height INTEGER NOT NULL,
    sortIndex INTEGER NOT NULL,
    remoteKey TEXT,
    localPath TEXT,
    uploadState TEXT NOT NULL DEFAULT 'uploaded',
    uploadAttempts INTEGER NOT NULL DEFAULT 0,
    nextUploadAt TEXT,
    uploadRejection TEXT,
    updatedAt TEXT NOT NULL,
    deletedAt TEXT
) STRICT;
CREATE INDEX photosByDayLog ON photos (dayLogId, sortIndex) WHERE deletedAt IS NULL;
CREATE INDEX photosToUpload ON photos (updatedAt) WHERE uploadState != 'uploaded' AND deletedAt IS NULL;

CREATE TABLE milestones (
    id TEXT PRIMARY KEY,
    kind TEXT NOT NULL,
    hikeId TEXT,
    sectionId TEXT,
    achievedAt TEXT NOT NULL,
    updatedAt TEXT NOT NULL,
    deletedAt TEXT
) STRICT;
CREATE INDEX milestonesByKind ON milestones (kind, sectionId, hikeId);

CREATE TABLE conflictCopies (
    id TEXT PRIMARY KEY,
    dayLogId TEXT NOT NULL,
    notes TEXT NOT NULL,
    updatedAt TEXT NOT NULL,
    deletedAt TEXT
) STRICT;
CREATE INDEX conflictCopiesByDayLog ON conflictCopies (dayLogId) WHERE deletedAt IS NULL;

CREATE TABLE outbox (
    id INTEGER PRIMARY KEY AUTOINCREMENT,
    entity TEXT NOT NULL,
    recordId TEXT NOT NULL,
    op TEXT NOT NULL,
    updatedAt TEXT NOT NULL,
    baseUpdatedAt TEXT,
    state TEXT NOT NULL DEFAULT 'pending',
    wasSent INTEGER NOT NULL DEFAULT 0,
    attempts INTEGER NOT NULL DEFAULT 0,
    nextAttemptAt TEXT,
    rejection TEXT,
    payload TEXT NOT NULL
) STRICT;
CREATE INDEX outboxByRecord ON outbox (recordId, entity);
CREATE INDEX outboxByState ON outbox (state);
CREATE INDEX attemptedOutboxItems ON outbox (attempts) WHERE attempts > 0;

CREATE TABLE deletionReceipts (recordId TEXT PRIMARY KEY, receivedAt TEXT NOT NULL) STRICT;

CREATE TABLE drafts (
    key TEXT PRIMARY KEY,
    formValues TEXT NOT NULL,
    photos TEXT NOT NULL,
    baseUpdatedAt TEXT,
    savedAt TEXT NOT NULL
) STRICT;

CREATE TABLE deviceSettings (key TEXT PRIMARY KEY, value TEXT NOT NULL) STRICT;

CREATE TABLE responseCache (key TEXT PRIMARY KEY, body TEXT NOT NULL, fetchedAt TEXT NOT NULL) STRICT;

CREATE TABLE queuedPings (
    id TEXT PRIMARY KEY,
    lat REAL NOT NULL,
    lng REAL NOT NULL,
    accuracyM REAL NOT NULL,
    recordedAt TEXT NOT NULL,
    visibility TEXT NOT NULL
) STRICT;
`
