export interface StorageFault {
  kind: 'damaged' | 'full' | 'unusable'
  /** Written for the person. */
  message: string
}

// The three SQLite bindings and the file system each throw errors of their own classes. What they
// share, also after an error has crossed to another process, is the wording of SQLite and the OS.
const FAULTS: (StorageFault & { wording: RegExp })[] = [
  {
    kind: 'damaged',
    wording:
      /disk image is malformed|malformed database schema|file is not a database|fts5: corrupt|vtable constructor failed/,
    message: 'The copy of your library on this device is damaged.'
  },
  {
    kind: 'full',
    wording: /database or disk is full|No space left on device|ENOSPC|QuotaExceededError/,
    message: 'This device’s storage is full. Free some space and try again.'
  },
  {
    kind: 'unusable',
    wording: /disk I\/O error|unable to open database file/,
    message: 'This device’s storage cannot be used, and may be full. Free some space and try again.'
  }
]

/** Null for an error that did not come from the device's storage. */
export function storageFaultOf(error: unknown): StorageFault | null {
  return FAULTS.find(({ wording }) => wording.test(String(error))) ?? null
}
