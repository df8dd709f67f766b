import { formatExactTime, readClipList } from '../src/index.ts'

export const KNOTS = 'https://www.youtube.com/watch?v=Knots_00-01'
export const SAILS = 'https://youtu.be/Sails_00-02'

const NAMES = { 'Knots_00-01': 'knots', 'Sails_00-02': 'sails' }

/** Each clip that the text holds, in short: "knots 1:10-2:05 The bowline". */
export function clipsIn(text, fileName) {
  return readClipList(text, fileName).clips.map(({ youtubeVideoId, startMs, endMs, note }) => {
    const times = [startMs, endMs].filter((ms) => ms !== null).map(formatExactTime)
    return [NAMES[youtubeVideoId], times.join('-'), note].filter(Boolean).join(' ')
  })
}
