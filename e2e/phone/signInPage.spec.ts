import { beginSignIn } from '@cuepin/server/test/signInVisit'
import { startTestServer } from '@cuepin/server/test/testServer'
import { expect, test } from '@playwright/test'

let server
test.beforeAll(async () => {
  server = await startTestServer({ env: { ALLOWED_SIGN_UPS: 'example.org' } })
})
test.afterAll(() => server.close())

async function askForCode(page, email) {
  await page.goto((await beginSignIn(server)).url)
  await page.getByLabel('Email address').fill(email)
  await page.getByRole('button', { name: 'Send code' }).click()
  await page.getByLabel('Code').waitFor()
}

async function enterCode(page, code) {
  await page.getByLabel('Code').fill(code)
  await page.getByRole('button', { name: 'Sign in' }).click()
}

test('Back returns to a refused code without asking to send it again', async ({ page }) => {
  await askForCode(page, 'ada@example.org')
  await enterCode(page, '00000000')
  await page.getByText('4 tries left').waitFor()
  await enterCode(page, '11111111')
  await page.getByText('3 tries left').waitFor()

  await page.goBack()

  await expect(page.getByRole('alert')).toContainText('4 tries left')
})

test('someone who is turned away can go on with another address', async ({ page }) => {
  await askForCode(page, 'eve@example.net')
  await enterCode(page, server.lastCode('eve@example.net'))

  await page.getByRole('link', { name: 'Use another address' }).click()

  await expect(page.getByLabel('Email address')).toBeFocused()
})
