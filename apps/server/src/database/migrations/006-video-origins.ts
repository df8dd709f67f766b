import { sql, type Kysely } from 'kysely'

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    update library_rows set payload = payload::jsonb || jsonb_build_object(
      'origin', 'unknown', 'originUpdatedAt', 0,
      'correctedTitle', null, 'correctedTitleUpdatedAt', 0,
      'correctedChannel', null, 'correctedChannelUpdatedAt', 0,
      'correctedUploadedOn', null, 'correctedUploadedOnUpdatedAt', 0)
    where table_name = 'videos';

    -- One title under two links is what a wrong link left in 0.1.0. Such rows are set apart, so
    -- that devices look their titles up and no capture joins them.
    with videos_with_clips as (
      select user_id, id, payload from library_rows
      where table_name = 'videos' and payload ->> 'youtubeVideoId' is not null
        and (user_id, id::text) in (
          select user_id, payload ->> 'videoId' from library_rows
          where table_name = 'clips' and deleted_at is null)
    ), doubtful as (
      select user_id, unnest(array_agg(id)) as id from videos_with_clips
      group by user_id, payload ->> 'title', payload ->> 'channel'
      having count(distinct payload ->> 'youtubeVideoId') > 1
    )
    update library_rows set payload = payload::jsonb ||
      jsonb_build_object('origin', 'clip', 'originUpdatedAt', payload -> 'updatedAt')
    where table_name = 'videos' and (user_id, id) in (select user_id, id from doubtful);

    update users set byte_count =
      (select coalesce(sum(bytes), 0) from library_rows where user_id = users.id) +
      (select coalesce(sum(octet_length(note)), 0) from earlier_notes where user_id = users.id);
  `.execute(db)
}
