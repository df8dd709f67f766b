import { waitFor } from '@testing-library/react-native'

/** Waits for the app to offer a file in the share sheet, and gives that file. */
export async function sharedFile(files) {
  await waitFor(() => expect(files.share).toHaveBeenCalled())
  return files.share.mock.lastCall[0]
}
