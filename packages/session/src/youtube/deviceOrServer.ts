import type { Backend } from '@cuepin/backend-client'
import { ApiError, type YouTube } from '@cuepin/core'
import { isTemporary } from './pause.ts'

/** Failures that are about the video, and so are the same from the device and from the server. */
const VIDEO_FAULTS = ['no-captions', 'video-unavailable']

/**
 * Asks from this device. If that is blocked or fails, it asks through a server that has YouTube
 * access, and keeps to the server for as long as that works.
 */
export function throughDeviceOrServer(
  load: () => Promise<YouTube>,
  backend: Backend,
  isAllowed: () => Promise<boolean>
): YouTube {
  let device: YouTube | undefined
  let prefersServer = false

  async function ask<Answer>(call: (youtube: YouTube) => Promise<Answer>): Promise<Answer> {
    const wasServerAsked = prefersServer
    if (prefersServer) {
      const reply = await askServer(call)
      if (reply) return reply.answer
    }

    try {
      device ??= await load()
      return await call(device)
    } catch (error) {
      const mayHelp = !wasServerAsked && error instanceof ApiError && isTemporary(error.code)
      if (!mayHelp || !(await serverHasAccess())) throw error
      // The person may have switched YouTube access off while the device was waiting for an answer.
      if (!(await isAllowed())) throw error
      const reply = await askServer(call)
      if (!reply) throw error
      return reply.answer
    }
  }

  /** Null if the server is of no help just now. */
  async function askServer<Answer>(
    call: (youtube: YouTube) => Promise<Answer>
  ): Promise<{ answer: Answer } | null> {
    try {
      const answer = await call(backend.youtube)
      prefersServer = true
      return { answer }
    } catch (error) {
      const reachedYouTube = error instanceof ApiError && VIDEO_FAULTS.includes(error.code)
      prefersServer = reachedYouTube
      if (reachedYouTube) throw error
      return null
    }
  }

  async function serverHasAccess(): Promise<boolean> {
    const features = await backend.summaries.features().catch(() => null)
    return features?.youtube ?? false
  }

  return {
    captions: (videoId) => ask((youtube) => youtube.captions(videoId)),
    facts: (videoId) => ask((youtube) => youtube.facts(videoId)),
    search: (video, language) => ask((youtube) => youtube.search(video, language))
  }
}
