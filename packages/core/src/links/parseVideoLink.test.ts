import { expect, test } from 'vitest'
import { parseVideoLink } from './parseVideoLink.ts'

const videoId = 'Qw8_zX-41aB'

test.each([
  `https://www.youtube.com/watch?v=${videoId}`,
  `http://m.youtube.com/watch?feature=share&v=${videoId}`,
  `https://music.youtube.com/watch?v=${videoId}&list=PLxyz&index=2`,
  `https://youtu.be/${videoId}?si=tracking`,
  `https://youtu.be/${videoId}/`,
  `https://youtube.com/shorts/${videoId}?feature=share`,
  `https://www.youtube.com/live/${videoId}`,
  `<iframe src="https://www.youtube-nocookie.com/embed/${videoId}"></iframe>`,
  `youtu.be/${videoId}`,
  `Https://YouTu.be/${videoId}`,
  `\u200ehttps://youtu.be/${videoId}\u200b\r\n`,
  `Worth a look: https://youtu.be/${videoId}!`,
  `Intro to Node.js <https://youtu.be/${videoId}>`,
  'https://youtu.be/Qw8\\_zX-41aB',
  `notes at example.org/a?t=5, talk at https://youtu.be/${videoId}`,
  `https://youtube.com/@Someone made https://youtu.be/${videoId}`,
  `https://youtu.be/${videoId}?t=later`,
  `https://youtu.be/watch?v=${videoId}`,
  `https://studio.youtube.com/video/${videoId}/edit`,
  `https://youtu.be/${videoId}https://youtu.be/${videoId}`,
  `https://youtu.be/${videoId},https://example.org/slides?t=5`,
  `https://l.example.org/?u=https%3A%2F%2Fyoutu.be%2F${videoId}&t=5`
])('finds the video, and no time, in %j', (text) => {
  expect(parseVideoLink(text)).toEqual({ videoId, startMs: null })
})

test.each([
  [`https://youtu.be/${videoId}?t=154`, 154_000],
  [`https://youtu.be/${videoId}&t=154s`, 154_000],
  [`https://youtu.be/${videoId}?t=0`, 0],
  [`https://youtube.com/watch?t=2m34s&v=${videoId}`, 154_000],
  [`https://youtube.com/watch?v=${videoId}?t=1h`, 3_600_000],
  [`https://youtube.com/watch?v=${videoId}&amp;t=154`, 154_000],
  [`https://youtube.com/watch?v=${videoId}#t=2:34.5`, 154_500],
  [`https://youtube.com/embed/${videoId}?start=154&end=200`, 154_000],
  [`See [this](https://youtu.be/${videoId}?t=154).`, 154_000],
  [`https://youtu.be/${videoId}?t=2m34`, 154_000],
  [`https://youtu.be/${videoId}?t=154.25`, 154_250],
  [`https://youtu.be/${videoId}?t=2%3A34`, 154_000],
  [`https://youtu.be/${videoId}?t=154.Then it gets good`, 154_000],
  [`https://youtube.com/watch?time_continue=3&v=${videoId}&t=154`, 154_000],
  [`https://youtube.com/watch?v=${videoId}&amp;amp;t=154`, 154_000],
  [`https://youtube.com/watch?v=${videoId}&#038;t=154`, 154_000],
  [`https://youtube.com/watch?v=${videoId}\\u0026t=154`, 154_000],
  [`https://youtube.com/attribution_link?u=%2Fwatch%3Fv%3D${videoId}%26t%3D154`, 154_000],
  [`https://www.google.com/url?q=https://youtu.be/${videoId}?t%3D154&sa=D`, 154_000],
  [`[youtu.be/${videoId}](https://youtu.be/${videoId}?t=154)`, 154_000],
  [`_https://youtu.be/${videoId}?t=154_`, 154_000],
  [`It starts at https://youtu.be/${videoId}?t=154.`, 154_000],
  [`看这个https://youtu.be/${videoId}?t=154，很好`, 154_000]
])('finds the time in %j', (text, startMs) => {
  expect(parseVideoLink(text)).toEqual({ videoId, startMs })
})

test.each([
  ['', 'no link'],
  ['the talk about tides', 'no link'],
  [`https://youtube.com.example.net/watch?v=${videoId}`, 'not a YouTube link'],
  [`https://myyoutube.com/watch?v=${videoId}`, 'not a YouTube link'],
  [`https://example.net/youtu.be/${videoId}`, 'not a YouTube link'],
  ['https://youtube.com/@Someone/videos', 'a channel'],
  ['https://youtube.com/playlist?list=PLxyz', 'a playlist'],
  ['https://youtube.com/embed/videoseries?list=PLxyz', 'a playlist'],
  ['https://youtube.com/clip/Ugkx12345', 'a YouTube clip'],
  ['https://youtube.com/feed/history', 'no video'],
  ['https://youtu.be/Qw8_zX-41a', 'not 11 characters'],
  [`https://youtube.com/watch?v=${videoId}Z`, 'not 11 characters'],
  [`youtu.be/${videoId} or youtu.be/Other000001`, 'several videos'],
  [`https://youtu.be/${videoId},https://youtu.be/Other000001?t=5`, 'several videos'],
  [`youtu.be/${videoId};youtu.be/Other000001?t=5`, 'several videos'],
  ['https://youtube.com/embed/live_stream?channel=UCxyz', 'a channel'],
  ['a.'.repeat(6_000), 'too much text']
])('refusal %# names its cause', (text, cause) => {
  expect(() => parseVideoLink(text)).toThrow(cause)
})
