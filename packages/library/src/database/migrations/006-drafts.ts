export const DRAFTS = `
  CREATE TABLE drafts (
    kind TEXT NOT NULL,
    subject TEXT NOT NULL,
    fields TEXT NOT NULL,
    UNIQUE (kind, subject)
  );

  -- Drafts were device values, under the keys 'clipDraft:<clip>', 'newClip:<video>' and 'drafts'.
  INSERT INTO drafts
  SELECT 'clip', replace(key, 'clipDraft:', ''), json FROM deviceValues WHERE key GLOB 'clipDraft:*'
  UNION ALL
  SELECT 'newClip', replace(key, 'newClip:', ''), json FROM deviceValues WHERE key GLOB 'newClip:*'
  UNION ALL
  SELECT 'card', '', json_object('moments', json(json)) FROM deviceValues WHERE key = 'drafts';
  DELETE FROM deviceValues WHERE key GLOB 'clipDraft:*' OR key GLOB 'newClip:*' OR key = 'drafts';

  CREATE TABLE unsentNotes (clipId TEXT NOT NULL, note TEXT NOT NULL, writtenAt INTEGER NOT NULL);
  CREATE INDEX unsentNotesByClip ON unsentNotes (clipId);
  CREATE TRIGGER eraseUnsentNotes AFTER DELETE ON clips BEGIN
    DELETE FROM unsentNotes WHERE clipId = old.id;
  END;
`
