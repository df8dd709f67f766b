import { countOf, describeFailure, ServiceError, type YouTube } from '@cuepin/core'
import type { Summarizer } from './summarizer.ts'

const PASSAGE =
  'Water boils at a lower temperature on a mountain because the air presses on it less. ' +
  'So an egg takes longer to cook there, even though the pot bubbles sooner.'

const SEARCH = { title: 'physics lecture', channel: '', durationMs: null }

export interface Finding {
  name: string
  verdict: 'ok' | 'off' | 'FAILED'
  note: string
}

/** Tries each service once, as a request would. */
export async function* checkSetUp(
  { summarizer, youtube }: { summarizer: Summarizer | null; youtube: YouTube | null },
  youtubeVideoId: string,
  timeoutMs: number
): AsyncGenerator<Finding> {
  if (summarizer) {
    yield await runCheck('Model', () =>
      summarizer.summarize(PASSAGE, AbortSignal.timeout(timeoutMs))
    )
  } else {
    yield { name: 'Model', verdict: 'off', note: 'Set SUMMARY_MODEL_URL and SUMMARY_MODEL_NAME.' }
  }

  if (!youtube) {
    yield { name: 'YouTube', verdict: 'off', note: 'Set YOUTUBE_ACCESS=on.' }
    return
  }
  yield await runCheck('Captions', async () =>
    countOf((await youtube.captions(youtubeVideoId)).length, 'line')
  )
  yield await runCheck('Upload date', async () => (await youtube.facts(youtubeVideoId)).uploadedOn)
  yield await runCheck('Search', async () => (await youtube.search(SEARCH, 'en'))[0]?.title)
}

async function runCheck(
  name: string,
  ask: () => Promise<string | null | undefined>
): Promise<Finding> {
  try {
    const answer = await ask()
    if (answer) return { name, verdict: 'ok', note: answer }
    return { name, verdict: 'FAILED', note: describeFailure('youtube-failed') }
  } catch (error) {
    return { name, verdict: 'FAILED', note: reasonsOf(error).join(' → ') }
  }
}

function reasonsOf(error: unknown): string[] {
  if (!(error instanceof Error)) return []
  const detail = error instanceof ServiceError ? error.detail : undefined
  return [detail ?? error.message, ...reasonsOf(error.cause)]
}
