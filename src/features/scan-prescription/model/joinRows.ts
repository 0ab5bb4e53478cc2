import type { TextFragment } from '@/shared/device'

// A fragment narrower than this many times its height gives an unreliable slope.
const MIN_SLOPE_ASPECT_RATIO = 5

function estimatePageSlope(fragments: TextFragment[]): number {
  const slopes = fragments
    .filter(({ start, end, height }) => end.x - start.x > MIN_SLOPE_ASPECT_RATIO * height)
    .map(({ start, end }) => (end.y - start.y) / (end.x - start.x))
    .sort((a, b) => a - b)
  return slopes[Math.floor(slopes.length / 2)] ?? 0
}

/** Rebuilds the page's lines, top to bottom. Text recognition returns a table's columns as separate fragments. */
export function joinRows(fragments: TextFragment[]): string[] {
  const slope = estimatePageSlope(fragments)
  const getLeveledY = ({ start }: TextFragment) => start.y - slope * start.x

  const rows: { maxY: number; fragments: TextFragment[] }[] = []
  for (const fragment of [...fragments].sort((a, b) => getLeveledY(a) - getLeveledY(b))) {
    const row = rows.at(-1)
    if (row !== undefined && getLeveledY(fragment) <= row.maxY) {
      row.fragments.push(fragment)
    } else {
      rows.push({ maxY: getLeveledY(fragment) + 0.6 * fragment.height, fragments: [fragment] })
    }
  }
  return rows.map(row =>
    row.fragments
      .sort((a, b) => a.start.x - b.start.x)
      .map(({ text }) => text)
      .join(' '),
  )
}
