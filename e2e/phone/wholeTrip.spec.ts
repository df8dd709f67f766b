import { expect, test } from './fixtures.ts'
import { finishSetup, phoneIn, press, signIn } from './steps.ts'

// The first visit waits while Metro compiles the app.
test.setTimeout(900_000)

test('takes a newcomer from sign-in to a captured clip in PostgreSQL', async ({ page, stack }) => {
  const phone = phoneIn(page)

  await test.step('sign in on the hosted page', () => signIn(page, stack, 'newcomer@example.org'))

  await test.step('finish Setup', () => finishSetup(page))

  await test.step('tap the bubble at 12:10', async () => {
    await page.getByRole('button', { name: 'Switch to YouTube' }).click()
    await expect(phone.getByText('12:10')).toBeVisible()
    await press(page, 'Capture this moment')
    await expect(phone.getByText('12:07–12:37')).toBeVisible()
  })

  await test.step('save', () => press(page, 'Save'))

  await test.step('find the clip in the Library and in PostgreSQL', async () => {
    await press(page, 'Switch to Cuepin')
    await expect(phone.getByRole('button', { name: /Entropy/ })).toContainText('12:07–12:37')

    const clips = stack.server.db
      .selectFrom('library_rows')
      .innerJoin('users', 'users.id', 'user_id')
      .select('payload')
      .where('email', '=', 'newcomer@example.org')
      .where('table_name', '=', 'clips')
    await expect
      .poll(() => clips.execute())
      .toMatchObject([{ payload: { startMs: 727_000, endMs: 757_000, source: 'bubble' } }])
  })
})

test('the folded card covers under 5% of a small landscape screen', async ({ page, stack }) => {
  const phone = phoneIn(page)
  await signIn(page, stack, 'viewer@example.org')
  await finishSetup(page)
  await page.getByRole('button', { name: 'Switch to YouTube' }).click()
  await press(page, 'Capture this moment')

  await press(page, 'Fold the card')

  const pill = phone.getByTestId('panel').filter({ has: phone.getByLabel(/^Unfold the card/) })
  const { width, height } = await pill.boundingBox()
  expect((width * height) / (640 * 360)).toBeLessThan(0.05)
})
