import { VISITOR_ANSWER } from '@cuepin/dev/youtube/answers'
import { createYouTube } from '../src/youtube.ts'

export const lecture = {
  youtubeVideoId: 'Lecture0001',
  title: 'Entropy, part 2',
  channel: 'Example Lectures',
  durationMs: 2_710_000,
  uploadedOn: '2024-03-05'
}

/**
 * The real client, whose requests get the answer that is given for their endpoint: a number as a
 * status, a string as it is, and anything else as JSON. A list is answered one item at a time.
 */
export function answeringWith(answers) {
  const requests = []
  const youtube = createYouTube(async ({ path, body }) => {
    const [pathname, query] = path.split('?')
    const endpoint = pathname.split('/').at(-1)
    requests.push({ endpoint, query: new URLSearchParams(query), sent: body && JSON.parse(body) })

    const given = { visitor_id: VISITOR_ANSWER, ...answers }[endpoint] ?? 404
    const answer = await (Array.isArray(given) ? given.shift() : given)
    if (typeof answer === 'number') return { status: answer, body: '' }
    return { status: 200, body: typeof answer === 'string' ? answer : JSON.stringify(answer) }
  })
  const requestsTo = (endpoint) => requests.filter((request) => request.endpoint === endpoint)
  return { youtube, requestsTo }
}
