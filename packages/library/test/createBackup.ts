import { readBackupFile } from '@cuepin/core'
import { backUp } from '../src/index.ts'

/** What a backup of the library holds once it is written and read again. */
export async function createBackup(library) {
  return readBackupFile(new Blob(await Array.fromAsync(backUp(library).parts)))
}
