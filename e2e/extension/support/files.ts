import type { Locator } from '@playwright/test'

/** Presses Enter on the button, and gives the name and the place of the file that this downloads. */
export async function downloadWith(button: Locator) {
  const downloading = button.page().waitForEvent('download')
  await button.press('Enter')
  const download = await downloading
  return { name: download.suggestedFilename(), path: await download.path() }
}

/** Presses Enter on the button, and answers the file picker that this opens. */
export async function chooseFileWith(button: Locator, path: string) {
  const choosing = button.page().waitForEvent('filechooser')
  await button.press('Enter')
  await (await choosing).setFiles(path)
}
