import { sql, type Kysely } from 'kysely'

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    alter table users add column captioned_stamp bigint not null default 0;

    create table summary_counts (
      user_id uuid not null references users on delete cascade,
      day date not null,
      count integer not null,
      primary key (user_id, day)
    );
  `.execute(db)
}
