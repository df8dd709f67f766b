// Redraws both apps' icons from the logo: node dev/drawIcons.ts
import { colors, logoPath } from '@cuepin/theme'
import { chromium } from '@playwright/test'
import { chromiumPath } from './chromium.ts'

interface Icon {
  name: string
  size: number
  /** The logo's share of the picture. A launcher's mask keeps only the middle 61%. */
  scale?: number
  fill?: string
  background?: string
}

const PHONE = 'mobile/assets'
const icons: Icon[] = [
  { name: `${PHONE}/icon`, size: 1024, scale: 0.66, background: colors.page },
  { name: `${PHONE}/adaptive-icon`, size: 1024, scale: 0.46 },
  { name: `${PHONE}/monochrome-icon`, size: 1024, scale: 0.46, fill: 'white' },
  { name: `${PHONE}/splash`, size: 512 },
  { name: `${PHONE}/logo`, size: 192, fill: 'white' },
  ...[16, 32, 48, 128].map((size) => ({ name: `extension/public/icon/${size}`, size }))
]

const browser = await chromium.launch({ executablePath: chromiumPath() })
for (const { name, size, scale = 1, fill = colors.accent, background = 'none' } of icons) {
  const page = await browser.newPage({ viewport: { width: size, height: size } })
  await page.setContent(`
    <body style="margin: 0; overflow: hidden; background: ${background}">
      <svg viewBox="0 0 24 24" style="scale: ${scale}">
        <path fill="${fill}" fill-rule="evenodd" d="${logoPath}" />
      </svg>
    </body>`)
  const path = `${import.meta.dirname}/../apps/${name}.png`
  await page.screenshot({ path, omitBackground: true })
}
await browser.close()
