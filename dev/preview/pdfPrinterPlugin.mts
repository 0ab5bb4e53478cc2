import { text } from 'node:stream/consumers'

import { chromium } from '@playwright/test'
import type { Connect, Plugin } from 'vite'
import which from 'which'

async function printPdf(html: string): Promise<Uint8Array> {
  const browser = await chromium.launch({ executablePath: process.env.CHROMIUM_PATH ?? (await which('chromium')) })
  try {
    const page = await browser.newPage({ javaScriptEnabled: false, offline: true })
    await page.setContent(html)
    return await page.pdf({ format: 'A4' })
  } finally {
    await browser.close()
  }
}

function addPrintRoute({ middlewares }: { middlewares: Connect.Server }): void {
  middlewares.use('/print-pdf', (request, response, next) => {
    // Unlike a POST, a PUT from another site needs a CORS preflight.
    if (request.method !== 'PUT') {
      return next()
    }
    text(request)
      .then(printPdf)
      .then(pdf => response.setHeader('Content-Type', 'application/pdf').end(pdf), next)
  })
}

/** Prints HTML to a PDF for the preview, as a phone's web view does for the app. */
export function createPdfPrinterPlugin(): Plugin {
  return { name: 'pdf-printer', configureServer: addPrintRoute, configurePreviewServer: addPrintRoute }
}
