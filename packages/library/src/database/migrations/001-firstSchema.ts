// There are no foreign keys, because sync brings rows in any order. Each user has a database of
// their own, so no row names its user.
export const FIRST_SCHEMA = `
  CREATE TABLE settings (
    id TEXT PRIMARY KEY,
    bubbleEnabled INTEGER NOT NULL,
    bubbleSize TEXT NOT NULL,
    defaultLengthSec INTEGER NOT NULL,
    preRollSec INTEGER NOT NULL,
    updatedAt INTEGER NOT NULL
  );

  CREATE TABLE videos (
    id TEXT PRIMARY KEY,
    youtubeVideoId TEXT,
    title TEXT NOT NULL,
    channel TEXT NOT NULL,
    durationMs INTEGER,
    uploadedOn TEXT,
    createdAt INTEGER NOT NULL,
    updatedAt INTEGER NOT NULL,
    sortKey TEXT NOT NULL DEFAULT ''
  );
  CREATE INDEX videosByYoutubeId ON videos (youtubeVideoId);
  CREATE INDEX videosByTitle ON videos (title, channel);
  CREATE INDEX videosInOrder ON videos (sortKey);

  CREATE TABLE boards (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL,
    color TEXT NOT NULL,
    sortOrder INTEGER NOT NULL,
    createdAt INTEGER NOT NULL,
    updatedAt INTEGER NOT NULL,
    deletedAt INTEGER
  );

  CREATE TABLE clips (
    searchId INTEGER PRIMARY KEY,
    id TEXT NOT NULL UNIQUE,
    videoId TEXT NOT NULL,
    boardId TEXT,
    startMs INTEGER NOT NULL,
    endMs INTEGER NOT NULL,
    source TEXT NOT NULL,
    createdAt INTEGER NOT NULL,
    updatedAt INTEGER NOT NULL,
    deletedAt INTEGER,
    noteUpdatedAt INTEGER NOT NULL,
    note TEXT NOT NULL
  );
  CREATE INDEX clipsByAge ON clips (createdAt) WHERE deletedAt IS NULL;
  CREATE INDEX clipsByBoard ON clips (boardId, createdAt) WHERE deletedAt IS NULL;
  CREATE INDEX clipsByVideo ON clips (videoId);

  CREATE TABLE summaries (
    id TEXT PRIMARY KEY,
    status TEXT NOT NULL,
    text TEXT,
    model TEXT NOT NULL,
    errorCode TEXT,
    youtubeVideoId TEXT,
    startMs INTEGER NOT NULL,
    endMs INTEGER NOT NULL,
    createdAt INTEGER NOT NULL,
    updatedAt INTEGER NOT NULL
  );

  CREATE TABLE spokenWords (
    id TEXT PRIMARY KEY,
    source TEXT NOT NULL,
    errorCode TEXT,
    youtubeVideoId TEXT,
    startMs INTEGER NOT NULL,
    endMs INTEGER NOT NULL,
    updatedAt INTEGER NOT NULL,
    text TEXT NOT NULL
  );

  CREATE VIRTUAL TABLE clipSearch USING fts5 (
    text, content = '', contentless_delete = 1, tokenize = 'trigram case_sensitive 1'
  );
  CREATE TABLE clipsToIndex (searchId INTEGER PRIMARY KEY);

  CREATE TABLE outbox (
    id INTEGER PRIMARY KEY AUTOINCREMENT,
    "table" TEXT NOT NULL,
    rowId TEXT NOT NULL,
    op TEXT NOT NULL,
    attempts INTEGER NOT NULL DEFAULT 0,
    nextTryAt INTEGER NOT NULL DEFAULT 0,
    heldUntil INTEGER NOT NULL,
    refusal TEXT,
    payload TEXT NOT NULL,
    UNIQUE (rowId, "table")
  );

  -- All that a device keeps of a deleted clip or board, so that no restore brings it back.
  CREATE TABLE deletedIds (id TEXT PRIMARY KEY, "table" TEXT NOT NULL, deletedAt INTEGER NOT NULL);

  CREATE TABLE syncProgress (
    epoch TEXT,
    since INTEGER NOT NULL DEFAULT 0,
    clockOffsetMs INTEGER NOT NULL DEFAULT 0,
    lastSyncedAt INTEGER
  );
  INSERT INTO syncProgress DEFAULT VALUES;

  CREATE TABLE deviceValues (key TEXT PRIMARY KEY, json TEXT NOT NULL);
`
