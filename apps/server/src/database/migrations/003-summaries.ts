import { sql, type Kysely } from 'kysely'

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    alter table users add column captioned_stamp bigint not null default 0;

    -- "is not null" keeps the planner from taking these for any other look-up.
    create index on library_rows (user_id, (payload ->> 'videoId'))
      where table_name = 'clips' and payload ->> 'videoId' is not null;
    create index on library_rows (user_id, (payload ->> 'youtubeVideoId'))
      where table_name = 'videos' and payload ->> 'youtubeVideoId' is not null;

    create table summary_counts (
      user_id uuid not null references users on delete cascade,
      day date not null,
      count integer not null,
      primary key (user_id, day)
    );
  `.execute(db)
}
