import { tapBubble, watchLecture } from '@test/bubble'
import { addBoard, addClip } from '@test/clips'
import { openEditor } from '@test/editor'
import { openApp } from '@test/openApp'
import { screen } from '@testing-library/react-native'
import postcss from 'postcss'
import { getWarnings, registerCSS, setupAllComponents } from 'react-native-css-interop/test'
import tailwind from 'tailwindcss'

// NativeWind is off under Jest, and the preview uses the browser's CSS. Only here do classes
// become styles as they do on a phone.
let css

beforeAll(async () => {
  process.env.NATIVEWIND_OS = 'android'
  const config = jest.requireActual('../../tailwind.config')
  const compiler = postcss(tailwind({ ...config, content: [`${__dirname}/../../{app,src}/**`] }))
  css = (await compiler.process('@tailwind utilities', { from: undefined })).css
  // NativeWind touches ImageBackground here, which React Native warns is deprecated.
  const warn = jest.spyOn(console, 'warn').mockImplementation(() => {})
  setupAllComponents()
  warn.mockRestore()
})

beforeEach(() => registerCSS(css, { inlineRem: 16 }))

const classesThatAndroidLacks = () => [...getWarnings().keys()]

test("the bubble's card takes its size from its classes", async () => {
  await watchLecture()
  await tapBubble()

  expect(screen.getByTestId('panel')).toHaveStyle({ width: 320 })
})

test.each([
  ['/', 'Entropy'],
  ['/boards', 'Thesis'],
  ['/settings', 'Sign out'],
  ['/setup', 'Continue'],
  ['/add-clip', 'Add clip']
])('%s uses no class that Android lacks', async (route, text) => {
  await openApp({ route, seed: (library) => addBoard(library, 'Thesis', ['Entropy']) })
  await screen.findAllByText(text)

  expect(classesThatAndroidLacks()).toEqual([])
})

test('the editor uses no class that Android lacks', async () => {
  await openEditor()

  expect(classesThatAndroidLacks()).toEqual([])
})

test("code in a note is set in Android's monospace font", async () => {
  const code = { type: 'text', text: 'log W', marks: [{ type: 'code' }] }
  const note = JSON.stringify({ type: 'doc', content: [{ type: 'paragraph', content: [code] }] })
  await openApp({
    seed: async (library) => {
      const id = await addClip(library)
      await library.clips.edit(await library.clips.get(id), { note })
      return `/clip/${id}`
    }
  })

  expect(await screen.findByText('log W')).toHaveStyle({ fontFamily: 'monospace' })
})
