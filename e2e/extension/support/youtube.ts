import { readFileSync } from 'node:fs'
import { join } from 'node:path'
import { watchLink } from '@cuepin/core'
import { sampleVideos } from '@cuepin/dev/sample/videos'
import { expect } from '@playwright/test'
import { omit } from 'es-toolkit'

// Made with: ffmpeg -f lavfi -i color=c=0x1f3a52:s=64x36:r=1:d=600 -c:v libvpx -g 60 -b:v 1k
const FILM = readFileSync(join(import.meta.dirname, 'ten-minutes.webm'))

export const lecture = { ...omit(sampleVideos.entropy, ['script']), durationMs: 600_000 }
export const workshop = { ...omit(sampleVideos.sampling, ['script']), durationMs: 600_000 }

/** Answers for youtube.com with a small watch page. Any video but the two above is unavailable. */
export async function standInForYouTube(context) {
  await context.route('https://www.youtube.com/watch?*', (route) =>
    route.fulfill({
      path: join(import.meta.dirname, 'watch.html'),
      headers: { 'Content-Security-Policy': "require-trusted-types-for 'script'; frame-src 'self'" }
    })
  )
  await context.route('https://www.youtube.com/description/*', sendDescription)
  await context.route('https://www.youtube.com/oembed?**', sendTitle)
  await context.route('https://www.youtube.com/video/*', sendFilm)
}

export function serveEndpoints(context, standIn) {
  return context.route(/^https:\/\/www\.youtube\.com\/(youtubei|api)\//, async (route) => {
    const { pathname, search } = new URL(route.request().url())
    const body = route.request().postData()
    await route.fulfill(await standIn.send({ path: pathname + search, body }))
  })
}

const videoOf = (route) =>
  [lecture, workshop].find((each) => route.request().url().endsWith(each.youtubeVideoId))

function sendTitle(route) {
  const video = videoOf(route)
  if (!video) return route.fulfill({ status: 404 })
  return route.fulfill({ json: { title: video.title, author_name: video.channel } })
}

function sendDescription(route) {
  const video = videoOf(route)
  if (!video) return route.fulfill({ status: 404 })
  return route.fulfill({
    json: {
      '@type': 'VideoObject',
      embedUrl: `https://www.youtube.com/embed/${video.youtubeVideoId}`,
      name: video.title,
      author: video.channel,
      duration: 'PT601S',
      uploadDate: `${video.uploadedOn}T20:00:00-08:00`
    }
  })
}

// Chromium seeks only in a video that is served in ranges.
function sendFilm(route) {
  const from = Number(/\d+/.exec(route.request().headers().range ?? '0'))
  return route.fulfill({
    status: 206,
    contentType: 'video/webm',
    headers: {
      'Accept-Ranges': 'bytes',
      'Content-Range': `bytes ${from}-${FILM.length - 1}/${FILM.length}`
    },
    body: FILM.subarray(from)
  })
}

/** Opens a video in a new tab, and gives what a viewer can do and see there. */
export async function watch(context, { youtubeVideoId }) {
  const page = await context.newPage()
  await page.goto(watchLink(youtubeVideoId))
  const video = page.locator('video[autoplay]')
  const card = page.frameLocator('iframe[title="New clip"]')
  const untilLoaded = () =>
    expect.poll(() => video.evaluate((element) => element.readyState)).toBeGreaterThan(2)
  const changeAddress = (path) => page.evaluate((to) => history.pushState(null, '', to), path)
  const playNext = async (path, next) => {
    await changeAddress(`${path}${next.youtubeVideoId}`)
    await page.evaluate((id) => window.load(id), next.youtubeVideoId)
    await untilLoaded()
  }
  await untilLoaded()

  return {
    page,
    video,
    card,
    note: card.getByLabel('Note'),
    start: card.getByLabel('Start', { exact: true }),
    end: card.getByLabel('End', { exact: true }),
    seconds: () => video.evaluate((element) => element.currentTime),
    pauseAt: (seconds) =>
      video.evaluate((element, time) => {
        element.pause()
        element.currentTime = time
      }, seconds),
    changeAddress,
    autoplayNext: (next) => playNext('/watch?v=', next),
    openAsShort: (next) => playNext('/shorts/', next),
    describe: (fields) => page.evaluate((changed) => window.describe(changed), fields),
    pressPin: () => page.getByRole('button', { name: 'Clip this moment' }).click(),
    pressShortcut: () => page.keyboard.press('Alt+c')
  }
}
