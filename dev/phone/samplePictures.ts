import { range } from 'es-toolkit'
import { sampleVideos } from '../sample/videos.ts'

const { entropy, sampling, cutting, quantum, algebra, sourdough } = sampleVideos

const ground = (color: string): string => `<rect width="320" height="180" fill="${color}"/>`
const dot = (x: number, y: number, radius: number, color: string): string =>
  `<circle cx="${x}" cy="${y}" r="${radius}" fill="${color}"/>`
const line = (path: string, width: number, color: string): string =>
  `<path d="${path}" fill="none" stroke="${color}" stroke-width="${width}" stroke-linecap="round" stroke-linejoin="round"/>`

const SHAPES: Record<string, string[]> = {
  [entropy.youtubeVideoId]: [
    ground('#12372f'),
    line('M40 28H280V152H40ZM160 28V68M160 112V152', 3, '#e6f2ea'),
    ...range(24).map((n) => dot(54 + ((n * 59) % 95), 42 + n * 4.2, 5, '#fbbf24')),
    ...range(6).map((n) => dot(178 + ((n * 53) % 88), 48 + n * 17, 5, '#fb7185'))
  ],
  [sampling.youtubeVideoId]: [
    ground('#f4ecdc'),
    ...[12, 32, 66, 96, 104, 80, 46, 18].map((height, n) =>
      line(`M${62 + n * 28} 142v${-height}`, 20, n > 4 ? '#e4572e' : '#27476e')
    )
  ],
  [cutting.youtubeVideoId]: [
    ground('#241b3d'),
    line('M44 68H166M44 112H100', 32, '#a78bfa'),
    line('M204 68H276M138 112H276', 32, '#f472b6'),
    line('M185 28V152', 3, '#ffffff')
  ],
  [quantum.youtubeVideoId]: [
    ground('#0f2350'),
    line('M0 90Q40 -20 80 90T160 90T240 90T320 90', 5, '#5eead4'),
    line('M-40 90Q0 20 40 90T120 90T200 90T280 90T360 90', 5, '#fde68a')
  ],
  [algebra.youtubeVideoId]: [
    ground('#e8eef7'),
    ...range(11).map((n) => line(`M${10 + n * 30} 0V180M0 ${n * 30}H320`, 1, '#b8c5da')),
    line('M100 150L250 60l-22 1m22 -1l-11 19', 6, '#2563eb'),
    line('M100 150L130 30l-15 16m15 -16l6 21', 6, '#db2777')
  ],
  [sourdough.youtubeVideoId]: [
    ground('#4a2c1d'),
    dot(160, 90, 68, '#d9964f'),
    line('M120 88Q132 60 160 50M132 116Q150 80 186 64M162 130Q176 102 200 92', 8, '#fbe8c4')
  ]
}

/** A sample video's picture as a `data:` address, since YouTube has none. Others get a clear one. */
export function samplePicture(youtubeVideoId: string): string {
  const shapes = SHAPES[youtubeVideoId] ?? []
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 320 180">${shapes.join('')}</svg>`
  return `data:image/svg+xml,${encodeURIComponent(svg)}`
}
