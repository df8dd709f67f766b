import { addSyncedColumns, PART_TIME_TYPE, type NewColumn } from './addSyncedColumns.ts'

const FIRST_RANK: NewColumn = ['sortRank', `TEXT NOT NULL DEFAULT ''`, `'a0'`]

const TOMBSTONES = `
  CREATE TABLE tombstones (
    id TEXT PRIMARY KEY,
    "table" TEXT NOT NULL,
    times TEXT NOT NULL,
    isOwn INTEGER NOT NULL
  );
  INSERT INTO tombstones SELECT id, "table", json_object('updatedAt', deletedAt), false
  FROM deletedIds WHERE id NOT IN (SELECT id FROM clips UNION ALL SELECT id FROM boards);
  REPLACE INTO tombstones SELECT outbox.rowId, "table", payload, true FROM outbox WHERE op = 'delete';
  DROP TABLE deletedIds;
  CREATE TABLE overruledDeletions (id TEXT PRIMARY KEY);`

// A clip's waiting deletion gets its row, which may hold a note that was never sent.
const WHOLE_DELETIONS = `
  UPDATE outbox SET payload = json_object(
    'id', clips.id, 'videoId', videoId, 'boardId', boardId, 'startMs', startMs, 'endMs', endMs,
    'note', note, 'source', source, 'createdAt', createdAt, 'updatedAt', updatedAt,
    'noteUpdatedAt', noteUpdatedAt)
  FROM clips WHERE op = 'delete' AND outbox.rowId = clips.id;`

// Each part is as old as its row, except that a blank fact of a video was never given.
export const PART_TIMES = `
  ${TOMBSTONES}
  ${WHOLE_DELETIONS}
  ${addSyncedColumns('settings', [
    ['bubbleEnabledUpdatedAt', PART_TIME_TYPE, 'updatedAt'],
    ['bubbleSizeUpdatedAt', PART_TIME_TYPE, 'updatedAt'],
    ['defaultLengthUpdatedAt', PART_TIME_TYPE, 'updatedAt'],
    ['preRollUpdatedAt', PART_TIME_TYPE, 'updatedAt']
  ])}
  ${addSyncedColumns('videos', [
    ['linkUpdatedAt', PART_TIME_TYPE, 'iif(youtubeVideoId IS NULL, 0, updatedAt)'],
    ['titleUpdatedAt', PART_TIME_TYPE, `iif(title = '', 0, updatedAt)`],
    ['channelUpdatedAt', PART_TIME_TYPE, `iif(channel = '', 0, updatedAt)`],
    ['durationUpdatedAt', PART_TIME_TYPE, 'iif(durationMs IS NULL, 0, updatedAt)'],
    ['uploadedOnUpdatedAt', PART_TIME_TYPE, 'iif(uploadedOn IS NULL, 0, updatedAt)']
  ])}
  ${addSyncedColumns('boards', [
    FIRST_RANK,
    ['nameUpdatedAt', PART_TIME_TYPE, 'updatedAt'],
    ['colorUpdatedAt', PART_TIME_TYPE, 'updatedAt'],
    ['placeUpdatedAt', PART_TIME_TYPE, 'updatedAt'],
    ['keptUpdatedAt', PART_TIME_TYPE, '0']
  ])}
  ${addSyncedColumns('clips', [
    FIRST_RANK,
    ['sortOrder', 'INTEGER NOT NULL DEFAULT 0', 'createdAt'],
    ['rangeUpdatedAt', PART_TIME_TYPE, 'updatedAt'],
    ['boardUpdatedAt', PART_TIME_TYPE, 'updatedAt'],
    ['placeUpdatedAt', PART_TIME_TYPE, '0'],
    ['videoUpdatedAt', PART_TIME_TYPE, 'updatedAt'],
    ['keptUpdatedAt', PART_TIME_TYPE, '0']
  ])}
  CREATE INDEX clipsInBoardOrder ON clips (boardId, sortOrder, sortRank, id) WHERE deletedAt IS NULL;
  ALTER TABLE syncProgress ADD COLUMN serverVersion INTEGER NOT NULL DEFAULT 1;
`
