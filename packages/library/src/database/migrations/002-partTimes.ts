import { addSyncedColumns, TIME, type NewColumn } from './addSyncedColumns.ts'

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
    ['bubbleEnabledUpdatedAt', TIME, 'updatedAt'],
    ['bubbleSizeUpdatedAt', TIME, 'updatedAt'],
    ['defaultLengthUpdatedAt', TIME, 'updatedAt'],
    ['preRollUpdatedAt', TIME, 'updatedAt']
  ])}
  ${addSyncedColumns('videos', [
    ['linkUpdatedAt', TIME, 'iif(youtubeVideoId IS NULL, 0, updatedAt)'],
    ['titleUpdatedAt', TIME, `iif(title = '', 0, updatedAt)`],
    ['channelUpdatedAt', TIME, `iif(channel = '', 0, updatedAt)`],
    ['durationUpdatedAt', TIME, 'iif(durationMs IS NULL, 0, updatedAt)'],
    ['uploadedOnUpdatedAt', TIME, 'iif(uploadedOn IS NULL, 0, updatedAt)']
  ])}
  ${addSyncedColumns('boards', [
    FIRST_RANK,
    ['nameUpdatedAt', TIME, 'updatedAt'],
    ['colorUpdatedAt', TIME, 'updatedAt'],
    ['placeUpdatedAt', TIME, 'updatedAt'],
    ['keptUpdatedAt', TIME, '0']
  ])}
  ${addSyncedColumns('clips', [
    FIRST_RANK,
    ['sortOrder', 'INTEGER NOT NULL DEFAULT 0', 'createdAt'],
    ['rangeUpdatedAt', TIME, 'updatedAt'],
    ['boardUpdatedAt', TIME, 'updatedAt'],
    ['placeUpdatedAt', TIME, '0'],
    ['videoUpdatedAt', TIME, 'updatedAt'],
    ['keptUpdatedAt', TIME, '0']
  ])}
  CREATE INDEX clipsInBoardOrder ON clips (boardId, sortOrder, sortRank, id) WHERE deletedAt IS NULL;
  ALTER TABLE syncProgress ADD COLUMN serverVersion INTEGER NOT NULL DEFAULT 1;
`
