import { button, expect, test } from './support/fixtures.ts'

/** Settings formats a time as it draws, so breaking that crashes the screen. */
async function crashSettings(panel) {
  await panel.evaluate(() => {
    Math.floor = () => {
      throw new RangeError('A private note')
    }
  })
  await panel.getByRole('link', { name: 'Settings' }).click()
  await panel.getByText('Something went wrong').waitFor()
}

test("the crash screen copies the error's place, without its message", async ({ panel }) => {
  await crashSettings(panel)

  await button(panel, 'Copy details').click()
  await button(panel, 'Details copied').waitFor()

  await button(panel, 'Try again').click()
  await panel.getByRole('searchbox').press('ControlOrMeta+V')
  await expect(panel.getByRole('searchbox')).toHaveValue(
    /^Cuepin \S+ for the desktop\s*RangeError\s+at /
  )
})

test('a crash is logged without its message', async ({ panel }) => {
  await crashSettings(panel)

  const log = (await panel.consoleMessages()).map((message) => message.text()).join('\n')
  expect(log).toMatch(/^Cuepin: RangeError\n +at /m)
  expect(log).not.toMatch('A private note')
})
