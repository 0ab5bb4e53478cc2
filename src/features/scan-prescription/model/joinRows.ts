import type { TextFragment } from '@/shared/device'
import { sumBy } from '@/shared/lib'

/** Fragments whose baselines differ by less than this fraction of their height share a row. */
const ROW_TOLERANCE = 0.6

/** Rotates the fragments' positions so that text runs along x, however the page was photographed. */
function deskewFragments(fragments: TextFragment[]) {
  const angle = Math.atan2(
    sumBy(fragments, ({ start, end }) => end.y - start.y),
    sumBy(fragments, ({ start, end }) => end.x - start.x),
  )
  return fragments.map(({ text, height, start }) => ({
    text,
    height,
    x: start.x * Math.cos(angle) + start.y * Math.sin(angle),
    y: start.y * Math.cos(angle) - start.x * Math.sin(angle),
  }))
}

/** Rebuilds the page's lines, top to bottom. Text recognition returns a table's columns as separate fragments. */
export function joinRows(fragments: TextFragment[]): string[] {
  const rows: { maxY: number; cells: { text: string; x: number }[] }[] = []
  for (const fragment of deskewFragments(fragments).sort((a, b) => a.y - b.y)) {
    const row = rows.at(-1)
    if (row !== undefined && fragment.y <= row.maxY) {
      row.cells.push(fragment)
    } else {
      rows.push({ maxY: fragment.y + ROW_TOLERANCE * fragment.height, cells: [fragment] })
    }
  }
  return rows.map(({ cells }) =>
    cells
      .sort((a, b) => a.x - b.x)
      .map(({ text }) => text)
      .join(' '),
  )
}
