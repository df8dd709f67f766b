// Each history is lived in two accounts: one in which the person gives wrong links and corrects
// them, and one in which they give the right link each time.
import { createMemorySyncApi } from '@cuepin/dev/memorySyncApi'
import * as fc from 'fast-check'
import { beforeEach, expect, test, vi } from 'vitest'
import { later } from '../sync/support/story.ts'
import { lava, ON_YOUTUBE, openLinkingDevice } from './support.ts'

beforeEach(() => {
  vi.useFakeTimers({ toFake: ['Date'] })
  return () => vi.useRealTimers()
})

async function openAccount({ makesMistakes }) {
  const api = createMemorySyncApi(() => Date.now())
  const devices = [await openLinkingDevice(api), await openLinkingDevice(api)]
  /** Each clip's id, and the video that it is really of. */
  const clips = []
  return { devices, clips, makesMistakes }
}

// `video` is what a new clip is of, `clip` an earlier one, and `linkFor` the link that is given.
const ACTIONS = {
  capture: ({ device, video }) => device.capture(video),
  clipOnWatchPage: ({ device, video }) => device.clipOnWatchPage(video),
  shareAsNewClip: ({ device, video, linkFor }) => device.addWithLink(linkFor(video)),
  giveLink: async ({ device, clip, linkFor }) => {
    if (clip) await device.giveLink(clip.id, linkFor(clip.video))
  },
  correct: async ({ device, clip, isLinkWrong }) => {
    if (isLinkWrong) await device.giveLink(clip.id, clip.video)
  },
  // A rename by mistake replaces an earlier one for good, so Lava is never renamed on purpose.
  rename: async ({ device, clip, isLinkWrong, title }) => {
    if (clip && !isLinkWrong && clip.video !== lava) await device.rename(clip.id, title)
  },
  renameLavaByMistake: async ({ device, clip, isLinkWrong, title }) => {
    const link = isLinkWrong && (await device.videoOf(clip.id)).youtubeVideoId
    if (link !== lava.youtubeVideoId || clip.video === lava) return
    await device.rename(clip.id, title)
    await device.giveLink(clip.id, clip.video, { undoCorrections: true })
  },
  sync: async ({ device }) => void (await device.sync()),
  goOffline: ({ device }) => void device.goOffline(),
  reconnect: ({ device }) => device.reconnect()
}

const anyStep = fc.record({
  action: fc.constantFrom(...Object.keys(ACTIONS), 'capture', 'giveLink', 'sync'),
  deviceNumber: fc.nat(1),
  clipNumber: fc.nat(50),
  video: fc.constantFrom(...ON_YOUTUBE),
  mistakenVideo: fc.constantFrom(...ON_YOUTUBE)
})

/** The clip that a step is about, if its device has it yet. */
async function clipOf({ devices, clips }, { deviceNumber, clipNumber }) {
  const clip = clips[clipNumber % clips.length]
  return clip && (await devices[deviceNumber].clip(clip.id)) ? clip : null
}

async function hasWrongLink(device, clip) {
  const link = clip && (await device.videoOf(clip.id)).youtubeVideoId
  return Boolean(link) && link !== clip.video.youtubeVideoId
}

async function act(account, step, isLinkWrong) {
  const { action, deviceNumber, video, mistakenVideo } = step
  const device = account.devices[deviceNumber]
  const newClipId = await ACTIONS[action]({
    device,
    video,
    isLinkWrong,
    clip: await clipOf(account, step),
    linkFor: (rightVideo) => (account.makesMistakes ? mistakenVideo : rightVideo),
    title: `Renamed at ${Date.now()}`
  })
  if (newClipId) account.clips.push({ id: newClipId, video })
  await device.library.missingTitles.catchUp()
}

async function finishSyncAndLookUps({ devices }) {
  for (const device of [...devices, ...devices]) {
    await device.reconnect()
    await device.sync()
  }
}

async function correctEveryLink({ devices: [device], clips }) {
  for (const clip of clips) {
    if (await hasWrongLink(device, clip)) await device.giveLink(clip.id, clip.video)
  }
}

async function finalCitations(account) {
  await finishSyncAndLookUps(account)
  await correctEveryLink(account)
  await finishSyncAndLookUps(account)

  const citations = []
  for (const device of account.devices) {
    for (const { id } of account.clips) citations.push(await device.cite(id))
    await device.library.close()
  }
  return citations
}

test('once every wrong link is corrected, each citation is what it would have been', async () => {
  const histories = fc.array(anyStep, { maxLength: 60, size: 'max' })

  const property = fc.asyncProperty(histories, async (steps) => {
    const careless = await openAccount({ makesMistakes: true })
    const careful = await openAccount({ makesMistakes: false })
    for (const step of steps) {
      const device = careless.devices[step.deviceNumber]
      const isLinkWrong = await hasWrongLink(device, await clipOf(careless, step))
      await act(careless, step, isLinkWrong)
      await act(careful, step, isLinkWrong)
      later()
    }

    expect(await finalCitations(careless)).toEqual(await finalCitations(careful))
  })

  await fc.assert(property, { seed: 12, numRuns: 100 })
}, 300_000)
