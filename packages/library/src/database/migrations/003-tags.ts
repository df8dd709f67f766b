// Every clip is indexed again, which reads its tags and stores its words as search now folds them.
export const TAGS = `
  CREATE TABLE clipTags (
    key TEXT NOT NULL,
    searchId INTEGER NOT NULL,
    name TEXT NOT NULL,
    PRIMARY KEY (key, searchId)
  ) WITHOUT ROWID;
  CREATE INDEX clipTagsByClip ON clipTags (searchId);
  INSERT OR IGNORE INTO clipsToIndex SELECT searchId FROM clips;

  -- With these columns the list of videos is counted without reading any clip's row.
  DROP INDEX clipsByVideo;
  CREATE INDEX clipsByVideo ON clips (videoId, deletedAt, createdAt, id);
`
