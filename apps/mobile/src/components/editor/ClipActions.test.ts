import { fill, press } from '@test/controls'
import { openEditor } from '@test/editor'

test('Copy citation copies the clip as it is on screen, in one tap', async () => {
  const { phone } = await openEditor()
  await fill('Start', '1:05.8')
  await press(/Copy citation/)
  expect(await phone.clipboard.paste()).toBe(
    'Entropy – Open Physics – 1:05–1:30 – https://youtu.be/Sample00001?t=65'
  )
})

test("Open in YouTube opens the video at the clip's start", async () => {
  const { phone } = await openEditor()
  await press('Clip options')
  await press(/Open in YouTube/)
  expect(phone.browser.openLink).toHaveBeenCalledWith('https://youtu.be/Sample00001?t=60')
})
