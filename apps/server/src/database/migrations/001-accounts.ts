import { sql, type Kysely } from 'kysely'

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    create table users (
      id uuid primary key default gen_random_uuid(),
      email text not null unique,
      created_at timestamptz not null default now(),
      last_stamp bigint not null default 0
    );

    create table sessions (
      token_hash text primary key,
      user_id uuid references users on delete set null,
      expires_at timestamptz not null
    );
    create index on sessions (user_id);

    create table sign_in_attempts (
      id_hash text primary key,
      return_address text not null,
      state text not null,
      code_challenge text not null,
      email text,
      mailed_code_hash text,
      mailed_code_expires_at timestamptz,
      tries_left integer not null default 0,
      return_code_hash text unique,
      expires_at timestamptz not null
    );

    -- Unlogged, so that counting a request never waits for the disk. A crash only resets the counts.
    create unlogged table rate_limits (
      subject text not null,
      rule text not null,
      hits integer not null,
      expires_at timestamptz not null,
      primary key (subject, rule)
    );
  `.execute(db)
}
