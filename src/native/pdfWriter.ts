import BlobUtil from 'react-native-blob-util'
import { generatePDF } from 'react-native-html-to-pdf'

import type { PdfWriter } from '@/shared/device'

// In points. Only iOS reads `padding` and `bgColor`; Android takes its margins from the document's @page rule.
const A4_PAGE_OPTIONS = { width: 595, height: 842, padding: 40, bgColor: '#FFFFFF' }

const { fs } = BlobUtil

const OUTPUT_DIRECTORY = `${fs.dirs.CacheDir}/exports`

async function deletePdfs(): Promise<void> {
  if (await fs.exists(OUTPUT_DIRECTORY)) {
    await fs.unlink(OUTPUT_DIRECTORY)
  }
}

export const pdfWriter: PdfWriter = {
  // The library picks its own temporary path, so the file is moved to where sign-out can delete it.
  async writePdf({ html, fileName }) {
    const { filePath } = await generatePDF({ html, ...A4_PAGE_OPTIONS })
    const outputPath = `${OUTPUT_DIRECTORY}/${fileName}`
    await deletePdfs()
    await fs.mkdir(OUTPUT_DIRECTORY)
    await fs.mv(filePath, outputPath)
    return `file://${outputPath}`
  },
  deletePdfs,
}
