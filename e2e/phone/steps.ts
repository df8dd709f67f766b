import { expect, type FrameLocator, type Page } from '@playwright/test'
import type { Stack } from './stack.ts'

export function phoneIn(page: Page): FrameLocator {
  return page.frameLocator('iframe[title="Phone"]')
}

export function press(page: Page, name: string): Promise<void> {
  return phoneIn(page).getByRole('button', { name, exact: true }).click()
}

export async function signIn(
  page: Page,
  { server, previewUrl }: Stack,
  email: string
): Promise<void> {
  await page.context().route(/ytimg\.com|youtube\.com/, (route) => route.abort())
  await page.goto(previewUrl)
  await press(page, 'Sign in / Create account')
  await page.getByLabel('Email address').fill(email)
  await page.getByRole('button', { name: 'Send code' }).click()
  await expect.poll(() => server.lastCode(email)).toBeDefined()
  await page.getByLabel('Code').fill(server.lastCode(email) ?? '')
  await page.getByRole('button', { name: 'Sign in', exact: true }).click()
}

export async function finishSetup(page: Page, answer = 'Yes, ask YouTube'): Promise<void> {
  for (const permission of ['Display over other apps', 'Notification access']) {
    await press(page, `Allow: ${permission}`)
    await phoneIn(page).getByLabel('Allow for Cuepin').check()
    await press(page, 'Back to Cuepin')
  }
  await press(page, 'Continue')
  await press(page, answer)
  await press(page, 'Go to the Library')
}
