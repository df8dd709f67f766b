import { addSyncedColumns, PART_TIME_TYPE } from './addSyncedColumns.ts'

export const TRANSCRIPTS = `
  CREATE TABLE transcripts (
    id TEXT PRIMARY KEY,
    youtubeVideoId TEXT NOT NULL,
    startMs INTEGER NOT NULL,
    source TEXT NOT NULL,
    updatedAt INTEGER NOT NULL,
    lines TEXT NOT NULL
  );
  CREATE INDEX transcriptsByVideo ON transcripts (youtubeVideoId);
  CREATE INDEX transcriptsWithLines ON transcripts (youtubeVideoId, startMs) WHERE lines != '';

  CREATE TABLE clipsToFill (
    mark INTEGER PRIMARY KEY,
    clipId TEXT NOT NULL,
    hasNewTranscript INTEGER NOT NULL DEFAULT false,
    UNIQUE (clipId, hasNewTranscript)
  );

  CREATE TABLE youtubeLookups (
    videoId TEXT PRIMARY KEY,
    tries INTEGER NOT NULL,
    isDone INTEGER NOT NULL,
    errorCode TEXT,
    matches TEXT NOT NULL
  );

  ${addSyncedColumns('summaries', [['wordsHash', 'TEXT', 'NULL']])}
  ${addSyncedColumns('spokenWords', [['clearedAt', PART_TIME_TYPE, '0']])}
`
