import { sql, type RawBuilder } from 'kysely'

// Expiry goes by the database's clock, on which all copies of the server agree.

export const NOW = sql<Date>`now()`

export function fromNow(
  amount: number,
  unit: 'milliseconds' | 'minutes' | 'days'
): RawBuilder<Date> {
  return sql<Date>`now() + ${`${amount} ${unit}`}::interval`
}
