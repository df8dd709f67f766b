import { button, expect, rowsOf, test } from './support/fixtures.ts'

const question = (panel) => panel.getByRole('dialog', { name: 'Discard your changes?' })

test.beforeEach(async ({ panel, phone }) => {
  await phone.clip()
  await rowsOf(panel).click()
})

const WAYS_TO_A_FORM = [
  ['New board'],
  ['Clip options', 'Change link'],
  ['Edit video details'],
  ['Paste words']
]

for (const openers of WAYS_TO_A_FORM) {
  test(`Escape, even twice, drops nothing typed under "${openers.at(-1)}"`, async ({ panel }) => {
    for (const opener of openers) await button(panel, opener).first().click()
    const field = panel.getByRole('dialog').getByRole('textbox').first()
    await field.fill('Half typed')

    await panel.keyboard.press('Escape')
    await expect(question(panel)).toBeVisible()
    await panel.keyboard.press('Escape')

    await expect(field).toBeFocused()
    await expect(field).toHaveValue('Half typed')
  })
}

test('Discard closes the dialog, and the focus goes back to its button', async ({ panel }) => {
  await button(panel, 'Clip options').click()
  await button(panel, 'Change link').click()
  await panel.keyboard.type('youtu')
  await panel.keyboard.press('Escape')

  await button(question(panel), 'Discard').click()

  await expect(button(panel, 'Clip options')).toBeFocused()
})

test('Escape closes an untouched dialog, and not the clip behind it', async ({ panel }) => {
  await button(panel, 'Edit video details').click()

  await panel.keyboard.press('Escape')

  await expect(button(panel, 'Edit video details')).toBeFocused()
})
