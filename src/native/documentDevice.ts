import type { DocumentDevice } from '@/shared/device'

import { deleteDocuments, downloadFile } from './documentStorage'
import { pickPdf, pickPhoto } from './filePickers'
import { PdfView } from './PdfView'

export const documentDevice: DocumentDevice = { pickPhoto, pickPdf, downloadFile, deleteDocuments, PdfView }
