import { noteFromText, parseTime, type VideoFacts } from '@cuepin/core'
import type { Library } from '@cuepin/library'
import { colors } from '@cuepin/theme'
import { sampleVideos } from './videos.ts'

/** Fills a library as a student's might look after a few weeks. */
export async function addSampleClips({ boards, clips }: Library): Promise<void> {
  const exam = await boards.add({ name: 'Physics exam', color: colors.accent })
  const thesis = await boards.add({ name: 'Thesis', color: colors.success })
  const editing = await boards.add({ name: 'Editing ideas', color: colors.warning })

  async function add(
    video: VideoFacts,
    start: string,
    end: string,
    boardId: string | null,
    note = ''
  ): Promise<void> {
    const range = { startMs: parseTime(start), endMs: parseTime(end) }
    await clips.add({ ...range, video, boardId, note: noteFromText(note), source: 'bubble' })
  }

  const { entropy, sampling, cutting, quantum, algebra, sourdough } = sampleVideos
  const unlinked = { ...sourdough, youtubeVideoId: null, uploadedOn: null }

  await add(algebra, '8:15', '9:02', exam, 'تعريف واضح للمتجه الذاتي')
  await add(quantum, '14:20', '15:05', exam, '二重スリット実験の説明が分かりやすい')
  await add(cutting, '2:41', '3:10', editing, 'Try this on the interview opening')
  await add(cutting, '11:58', '12:20', editing)
  await add(
    sampling,
    '24:30',
    '26:12',
    thesis,
    'Quote in the methods chapter.\nPairs with the pilot’s 31% response rate.'
  )
  await add(sampling, '2:07:45', '2:08:30', thesis, 'Limits of weighting')
  await add(unlinked, '6:12', '6:42', null, 'The poke test')
  await add(entropy, '4:50', '5:35', exam, 'Microstates and macrostates, with the coin example')
  await add(entropy, '31:04', '32:30', exam, 'Why a fridge does not break the second law')
}
