import { expect } from '@playwright/test'
import { test } from './fixtures.ts'

const EMAIL = 'newcomer@example.org'

// The first visit waits while Metro compiles the app.
test.setTimeout(900_000)

test('takes a newcomer from sign-in to a captured clip in PostgreSQL', async ({ page, stack }) => {
  const { server, previewUrl } = stack
  const phone = page.frameLocator('iframe[title="Phone"]')
  const press = (name) => phone.getByRole('button', { name, exact: true }).click()

  await test.step('sign in on the hosted page', async () => {
    await page.goto(previewUrl)
    await press('Sign in / Create account')
    await page.getByLabel('Email address').fill(EMAIL)
    await page.getByRole('button', { name: 'Send code' }).click()
    await expect.poll(() => server.lastCode(EMAIL)).toBeDefined()
    await page.getByLabel('Code').fill(server.lastCode(EMAIL))
    await page.getByRole('button', { name: 'Sign in', exact: true }).click()
  })

  await test.step('finish Setup', async () => {
    for (const permission of ['Display over other apps', 'Notification access']) {
      await press(`Allow: ${permission}`)
      await phone.getByLabel('Allow for Cuepin').check()
      await press('Back to Cuepin')
    }
    await press('Continue')
  })

  await test.step('tap the bubble at 12:10 and save', async () => {
    await page.getByRole('button', { name: 'Switch to YouTube' }).click()
    await expect(phone.getByText('12:10')).toBeVisible()
    await press('Capture this moment')
    await expect(phone.getByText('12:07–12:37')).toBeVisible()
    await press('Save')
  })

  await test.step('find the clip in the Library and in PostgreSQL', async () => {
    await press('Switch to Cuepin')
    await expect(phone.getByRole('button', { name: /Entropy/ })).toContainText('12:07–12:37')

    const clips = server.db
      .selectFrom('library_rows')
      .select('payload')
      .where('table_name', '=', 'clips')
    await expect
      .poll(() => clips.execute())
      .toMatchObject([{ payload: { startMs: 727_000, endMs: 757_000, source: 'bubble' } }])
  })
})
