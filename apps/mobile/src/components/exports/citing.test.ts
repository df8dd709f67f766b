import { addBoard, addClip } from '@test/clips'
import { press, sharedFile } from '@test/controls'
import { openEditor } from '@test/editor'
import { openApp } from '@test/openApp'
import { screen } from '@testing-library/react-native'

describe('Cite in a style', () => {
  async function openCitation() {
    const app = await openEditor({}, { clipboard: { copy: jest.fn(async () => {}) } })
    await press('Clip options')
    await press(/Cite in a style/)
    return app
  }

  test('copies a reference with its italics', async () => {
    const { clipboard } = await openCitation()
    await press('Copy Reference')

    expect(clipboard.copy).toHaveBeenCalledWith(
      'Open Physics. (n.d.). Entropy [Video]. YouTube. https://www.youtube.com/watch?v=Sample00001',
      expect.stringContaining('<i>Entropy</i>')
    )
    expect(await screen.findByText('Copied')).toBeVisible()
  })

  test('copies the moment in the chosen style', async () => {
    const { clipboard } = await openCitation()
    await press('MLA 9')
    await press('Copy In-text citation')

    expect(clipboard.copy).toHaveBeenCalledWith('("Entropy" 00:01:00-00:01:30)', undefined)
  })

  test('opens on the style that was chosen last', async () => {
    await openCitation()
    await press('BibTeX')
    await press('Close')
    await press('Clip options')
    await press(/Cite in a style/)

    expect(await screen.findByRole('button', { name: 'BibTeX', selected: true })).toBeVisible()
  })

  test('says when the upload date is missing', async () => {
    await openCitation()
    expect(screen.getByText(/This video has no upload date\./)).toBeVisible()
  })
})

describe("a board's reference list", () => {
  async function openReferences() {
    const app = await openApp({
      route: '/boards',
      seed: async (library) => {
        await addBoard(library, 'Thesis', ['Tides', 'Entropy', 'Tides'])
        await addClip(library, { title: 'Elsewhere' })
      }
    })
    await press('Options for Thesis')
    await press(/Reference list/)
    await screen.findByText('2 references')
    return app
  }

  test('has each of its videos once', async () => {
    const { clipboard } = await openReferences()
    await press('Copy list')

    expect((await clipboard.paste()).split('\n\n')).toEqual([
      'Open Physics. (n.d.). Entropy [Video]. YouTube.',
      'Open Physics. (n.d.). Tides [Video]. YouTube.'
    ])
  })

  test('is shared as a .bib file in BibTeX', async () => {
    const { files } = await openReferences()
    await press('BibTeX')
    await press('Save as file')

    expect(await sharedFile(files)).toMatchObject({
      name: 'Cuepin Thesis.bib',
      text: expect.stringContaining('title = {{Tides}}')
    })
  })
})
