import { sql, type Kysely } from 'kysely'

/** Devices fetch captions, so the server no longer looks for the clips that lack them. */
export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    alter table users drop column captioned_stamp;
    drop index library_rows_user_id_expr_idx, library_rows_user_id_expr_idx1;

    update library_rows set payload = payload::jsonb || case table_name
      when 'summaries' then '{"wordsHash": null}'::jsonb
      when 'spokenWords' then '{"clearedAt": 0}'::jsonb
      end
    where table_name in ('summaries', 'spokenWords') and payload is not null;

    update users set byte_count =
      (select coalesce(sum(bytes), 0) from library_rows where user_id = users.id) +
      (select coalesce(sum(octet_length(note)), 0) from earlier_notes where user_id = users.id);
  `.execute(db)
}
