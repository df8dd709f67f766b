import { addSyncedColumns, PART_TIME_TYPE } from './addSyncedColumns.ts'

const hasClips = (video: string): string =>
  `EXISTS (SELECT 1 FROM clips WHERE videoId = ${video}.id AND deletedAt IS NULL)`

// One title under two links is what a wrong link left in 0.1.0. Such rows are set apart, so that
// their titles are looked up and no capture joins them. The server and backups do the same.
const HAS_TWO_LINKS = `${hasClips('videos')} AND EXISTS (
  SELECT 1 FROM videos AS other
  WHERE other.title = videos.title AND other.channel = videos.channel
    AND other.youtubeVideoId != videos.youtubeVideoId AND ${hasClips('other')})`

/** The arguments of `json_object` that make a row's payload. */
const VIDEO_FIELDS =
  `id youtubeVideoId origin title channel durationMs uploadedOn createdAt updatedAt
  correctedTitle correctedChannel correctedUploadedOn linkUpdatedAt originUpdatedAt titleUpdatedAt
  channelUpdatedAt durationUpdatedAt uploadedOnUpdatedAt correctedTitleUpdatedAt
  correctedChannelUpdatedAt correctedUploadedOnUpdatedAt`
    .split(/\s+/)
    .map((column) => `'${column}', ${column}`)
    .join()

// No row of 0.1.0 says where its facts came from, so none is taken as known of a YouTube video.
export const YOUTUBE_VIDEOS = `
  CREATE TABLE youtubeVideos (
    id TEXT PRIMARY KEY,
    youtubeVideoId TEXT NOT NULL,
    title TEXT NOT NULL,
    channel TEXT NOT NULL,
    durationMs INTEGER,
    uploadedOn TEXT,
    correctedTitle TEXT,
    correctedChannel TEXT,
    correctedUploadedOn TEXT,
    updatedAt INTEGER NOT NULL,
    titleUpdatedAt ${PART_TIME_TYPE},
    channelUpdatedAt ${PART_TIME_TYPE},
    durationUpdatedAt ${PART_TIME_TYPE},
    uploadedOnUpdatedAt ${PART_TIME_TYPE},
    correctedTitleUpdatedAt ${PART_TIME_TYPE},
    correctedChannelUpdatedAt ${PART_TIME_TYPE},
    correctedUploadedOnUpdatedAt ${PART_TIME_TYPE}
  );
  CREATE INDEX youtubeVideosByYoutubeId ON youtubeVideos (youtubeVideoId);
  CREATE INDEX youtubeVideosByTitle ON youtubeVideos (title, channel);

  ${addSyncedColumns('videos', [
    ['origin', `TEXT NOT NULL DEFAULT ''`, `iif(${HAS_TWO_LINKS}, 'clip', 'unknown')`],
    ['originUpdatedAt', PART_TIME_TYPE, `iif(${HAS_TWO_LINKS}, updatedAt, 0)`],
    ['correctedTitle', 'TEXT', 'NULL'],
    ['correctedTitleUpdatedAt', PART_TIME_TYPE, '0'],
    ['correctedChannel', 'TEXT', 'NULL'],
    ['correctedChannelUpdatedAt', PART_TIME_TYPE, '0'],
    ['correctedUploadedOn', 'TEXT', 'NULL'],
    ['correctedUploadedOnUpdatedAt', PART_TIME_TYPE, '0']
  ])}

  -- The server's own migration cannot have seen a mistake that was made here after it ran.
  INSERT OR IGNORE INTO outbox ("table", rowId, op, payload, heldUntil)
  SELECT 'videos', id, 'upsert', json_object(${VIDEO_FIELDS}), 0 FROM videos WHERE origin = 'clip';

  ALTER TABLE videos ADD needsTitle INTEGER NOT NULL DEFAULT false;
  CREATE INDEX videosNeedingTitle ON videos (createdAt) WHERE needsTitle;
  CREATE TABLE titleAttempts (
    youtubeVideoId TEXT PRIMARY KEY,
    attempts INTEGER NOT NULL,
    nextTryAt INTEGER NOT NULL
  );

  UPDATE videos SET sortKey = '';
`
