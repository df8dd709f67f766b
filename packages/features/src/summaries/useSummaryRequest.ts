import {
  ApiError,
  SUMMARY_LIMIT,
  type FullClip,
  type Summary,
  type SummaryReply
} from '@cuepin/core'
import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query'
import { useAccount, useIsOnline } from '../account/AccountProvider.tsx'

const POLL_MS = 1000
const ALLOWANCE_KEY = ['summaryAllowance']

export interface SummaryRequest {
  summary: Summary | null
  isSending: boolean
  /** Why the last call to the server failed. The daily limit shows in `remainingToday` instead. */
  error: Error | null
  /** The last request stopped because no words could be fetched. `error` is then null. */
  foundNoWords: boolean
  remainingToday: number | undefined
  send: () => void
}

/** Asks the server for a clip's summary, and follows the request to its end. */
export function useSummaryRequest(clip: FullClip): SummaryRequest {
  const { backend, library, requestSummary } = useAccount()
  const isOnline = useIsOnline()
  const queryClient = useQueryClient()
  const summaryKey = ['summary', clip.id]

  function takeReply({ summary, remainingToday }: SummaryReply): Summary {
    queryClient.setQueryData(ALLOWANCE_KEY, { remainingToday })
    // The reply is only shown. A sync is what stores the summary in the library, so start one.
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
      queryClient.setQueryData(summaryKey, takeReply(await requestSummary(clip.id)))
    },
    onError: (error) => {
      if (hasCode(error, SUMMARY_LIMIT.code)) {
        queryClient.setQueryData(ALLOWANCE_KEY, { remainingToday: 0 })
      }
    }
  })

  function send(): void {
    // A second tap can arrive before `isSending` has disabled the button.
    if (queryClient.isMutating({ mutationKey: summaryKey }) === 0) request.mutate()
  }

  const summary = laterOf(clip.summary, poll.data)
  const pollError = summary?.status === 'requested' ? poll.error : null
  const isOverLimit = hasCode(request.error, SUMMARY_LIMIT.code)
  const foundNoWords = hasCode(request.error, 'no-words')
  return {
    summary,
    isSending: request.isPending,
    error: isOverLimit || foundNoWords ? null : (request.error ?? pollError),
    foundNoWords,
    remainingToday: allowance.data?.remainingToday,
    send
  }
}

function laterOf(stored: Summary | null, replied: Summary | undefined): Summary | null {
  return replied && replied.updatedAt > (stored?.updatedAt ?? -1) ? replied : stored
}

function hasCode(error: Error | null, code: string): boolean {
  return error instanceof ApiError && error.code === code
}
