import { waitFor } from '@testing-library/react-native'
import { press } from './controls'

/** Waits for the app to offer a file, sends it to the share sheet, and gives that file. */
export async function sharedFile(files) {
  await press('Share the file')
  await waitFor(() => expect(files.share).toHaveBeenCalled())
  return files.share.mock.lastCall[0]
}
