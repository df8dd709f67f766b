// What the benchmarks and end-to-end tests use beyond the package's API.
export { applyChanges } from '../src/applyChanges.ts'
export { FIRST_SCHEMA } from '../src/database/migrations/001-firstSchema.ts'
export { selectRows } from '../src/database/rows.ts'
export { queueChanges } from '../src/sync/outbox.ts'
