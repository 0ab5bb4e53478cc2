import './PdfView.css'

import workerUrl from 'pdfjs-dist/build/pdf.worker.min.mjs?url'
import { useEffect, useEffectEvent, useRef } from 'react'

import type { PdfViewProps } from '@/shared/device'

const RENDER_SCALE = 2

async function renderPages(uri: string): Promise<HTMLCanvasElement[]> {
  const { getDocument, GlobalWorkerOptions, VerbosityLevel } = await import('pdfjs-dist')
  GlobalWorkerOptions.workerSrc = workerUrl
  const pdf = await getDocument({ url: uri, verbosity: VerbosityLevel.ERRORS }).promise
  const canvases = []
  for (let pageNumber = 1; pageNumber <= pdf.numPages; pageNumber++) {
    const page = await pdf.getPage(pageNumber)
    const viewport = page.getViewport({ scale: RENDER_SCALE })
    const canvas = Object.assign(document.createElement('canvas'), {
      width: viewport.width,
      height: viewport.height,
      role: 'img',
      ariaLabel: `Page ${pageNumber} of ${pdf.numPages}`,
    })
    await page.render({ canvas, viewport }).promise
    canvases.push(canvas)
  }
  await pdf.destroy()
  return canvases
}

/** Draws the pages with PDF.js, because headless and phone browsers have no PDF viewer to embed. */
export function PdfView({ uri, backgroundColor, onError }: PdfViewProps) {
  const containerRef = useRef<HTMLDivElement>(null)
  const handleError = useEffectEvent(onError)
  useEffect(() => {
    renderPages(uri).then(
      canvases => containerRef.current?.replaceChildren(...canvases),
      () => handleError(),
    )
  }, [uri])

  return <div ref={containerRef} className="pdf-view" tabIndex={0} style={{ backgroundColor }} />
}
