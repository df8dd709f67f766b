import { sql, type Kysely, type RawBuilder } from 'kysely'

const ROW_TIME = sql`payload -> 'updatedAt'`

/** A blank fact of a video was never given, and so has the time 0. */
function factTime(field: string): RawBuilder<unknown> {
  return sql`case when payload ->> ${sql.lit(field)} != '' then ${ROW_TIME} else '0' end`
}

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    alter table library_rows rename pulled_back to future_times;
    alter table library_rows
      drop column bytes,
      alter payload drop not null,
      add column tombstone json,
      add column deleted_at bigint;

    update library_rows
    set tombstone = case when table_name in ('clips', 'boards') then payload end,
      deleted_at = (payload ->> 'updatedAt')::bigint,
      payload = null
    where op = 'delete';

    update library_rows set payload = payload::jsonb || case table_name
      when 'settings' then jsonb_build_object(
        'bubbleEnabledUpdatedAt', ${ROW_TIME},
        'bubbleSizeUpdatedAt', ${ROW_TIME},
        'defaultLengthUpdatedAt', ${ROW_TIME},
        'preRollUpdatedAt', ${ROW_TIME})
      when 'videos' then jsonb_build_object(
        'linkUpdatedAt', ${factTime('youtubeVideoId')},
        'titleUpdatedAt', ${factTime('title')},
        'channelUpdatedAt', ${factTime('channel')},
        'durationUpdatedAt', ${factTime('durationMs')},
        'uploadedOnUpdatedAt', ${factTime('uploadedOn')})
      when 'boards' then jsonb_build_object(
        'sortRank', 'a0',
        'nameUpdatedAt', ${ROW_TIME},
        'colorUpdatedAt', ${ROW_TIME},
        'placeUpdatedAt', ${ROW_TIME},
        'keptUpdatedAt', 0)
      when 'clips' then jsonb_build_object(
        'sortOrder', payload -> 'createdAt',
        'sortRank', 'a0',
        'rangeUpdatedAt', ${ROW_TIME},
        'boardUpdatedAt', ${ROW_TIME},
        'placeUpdatedAt', 0,
        'videoUpdatedAt', ${ROW_TIME},
        'keptUpdatedAt', 0)
      end
    where op = 'upsert' and table_name in ('settings', 'videos', 'boards', 'clips');

    alter table library_rows
      drop column op,
      add column bytes integer not null
        generated always as (coalesce(octet_length(payload::text), 0)) stored;
    create index on library_rows (user_id) where table_name = 'boards' and deleted_at is null;
    create index on library_rows (user_id, deleted_at, id)
      where deleted_at is not null and payload is not null;

    update users set byte_count =
      (select coalesce(sum(bytes), 0) from library_rows where user_id = users.id) +
      (select coalesce(sum(octet_length(note)), 0) from earlier_notes where user_id = users.id);

    -- Wakes the user's long polls on every copy of the server, once the change has committed.
    create function notify_library_changed() returns trigger language plpgsql as $$
      begin
        perform pg_notify('library_changed', old.id::text);
        return null;
      end
    $$;
    create trigger library_changed after update of last_stamp or delete on users
      for each row execute function notify_library_changed();
  `.execute(db)
}
