import { fill, press } from '@test/controls'
import { openEditor } from '@test/editor'
import { screen } from '@testing-library/react-native'

test('saves a typed title and upload date', async () => {
  const { saved } = await openEditor()
  await press('Edit video details')
  await fill('Title', 'Entropy, part 2')
  await fill('Upload date', 'Mar 5, 2024')
  await press('Save details')
  expect(await screen.findByText(/5 Mar 2024/)).toBeVisible()
  expect((await saved()).video).toMatchObject({
    title: 'Entropy, part 2',
    channel: 'Open Physics',
    uploadedOn: '2024-03-05'
  })
})

test('refuses an upload date that could be two days', async () => {
  const { saved } = await openEditor()
  await press('Edit video details')
  await fill('Upload date', '03/05/2024')
  await press('Save details')
  expect(await screen.findByRole('alert')).toHaveTextContent(/3 May 2024 or 5 March 2024/)
  expect((await saved()).video.uploadedOn).toBeNull()
})
