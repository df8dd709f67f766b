export * from './change.ts'
export { checkEnvelope, isRefusal } from './checkChange.ts'
export type { Times } from './defineTable.ts'
export * from './mergePush.ts'
export {
  editRow,
  FILLED_IN,
  fillInRow,
  mergeRows,
  NEVER_GIVEN,
  timeAfter,
  timesOf,
  withPartTimes
} from './parts.ts'
export * from './protocol.ts'
export { changeOf, livingRow, type StoredRow } from './storedRow.ts'
export * from './tables.ts'
