import {
  ApiError,
  InputError,
  SUMMARY_LIMIT,
  type FullClip,
  type Summary,
  type SummaryReply
} from '@cuepin/core'
import type { Library } from '@cuepin/library'
import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query'
import { useAccount } from '../account/AccountProvider.tsx'
import { useIsOnline } from '../account/useIsOnline.ts'

const POLL_MS = 1000
const ALLOWANCE_KEY = ['summaryAllowance']

export interface SummaryRequest {
  summary: Summary | null
  isSending: boolean
  /** Why the last call to the server failed. The daily limit shows in `remainingToday` instead. */
  error: Error | null
  remainingToday: number | undefined
  send: () => void
}

/** Asks the server for a clip's summary, and follows the request to its end. */
export function useSummaryRequest(clip: FullClip): SummaryRequest {
  const { backend, library } = useAccount()
  const isOnline = useIsOnline()
  const queries = useQueryClient()
  const summaryKey = ['summary', clip.id]

  function takeReply({ summary, remainingToday }: SummaryReply): Summary {
    queries.setQueryData(ALLOWANCE_KEY, { remainingToday })
    // A reply shows at once, but only sync writes to the library.
    if (summary.updatedAt !== clip.summary?.updatedAt) void library.sync.runDue()
    return summary
  }

  const allowance = useQuery({
    queryKey: ALLOWANCE_KEY,
    queryFn: () => backend.summaries.allowance(),
    enabled: isOnline
  })

  const poll = useQuery({
    queryKey: summaryKey,
    queryFn: async () => takeReply(await backend.summaries.get(clip.id)),
    enabled: ({ state }) => isOnline && laterOf(clip.summary, state.data)?.status === 'requested',
    refetchInterval: POLL_MS
  })

  const request = useMutation({
    mutationKey: summaryKey,
    mutationFn: async () => {
      await pushClip(library, clip.id)
      queries.setQueryData(summaryKey, takeReply(await backend.summaries.request(clip.id)))
    },
    onError: (error) => {
      if (isOverLimit(error)) queries.setQueryData(ALLOWANCE_KEY, { remainingToday: 0 })
    }
  })

  const summary = laterOf(clip.summary, poll.data)
  const pollError = summary?.status === 'requested' ? poll.error : null
  return {
    summary,
    isSending: request.isPending,
    error: isOverLimit(request.error) ? null : (request.error ?? pollError),
    remainingToday: allowance.data?.remainingToday,
    send: () => request.mutate()
  }
}

/** The server summarizes its own copy of the clip, so that copy must be current. */
async function pushClip(library: Library, clipId: string): Promise<void> {
  await library.sync.run()
  const { problem } = library.sync.status.getState()
  if (problem) throw new InputError('not-synced', problem)
  if ((await library.clips.get(clipId))?.syncState === 'failed') {
    throw new InputError('not-synced', 'This clip could not sync. Settings says why.')
  }
}

function laterOf(stored: Summary | null, replied: Summary | undefined): Summary | null {
  return replied && replied.updatedAt > (stored?.updatedAt ?? -1) ? replied : stored
}

function isOverLimit(error: Error | null): boolean {
  return error instanceof ApiError && error.code === SUMMARY_LIMIT.code
}
