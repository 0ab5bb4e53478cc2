import type { ComponentType } from 'react'

export type PhotoSource = 'camera' | 'gallery'

export interface PickedFile {
  /** A local copy, readable until deleteDocuments is called. */
  uri: string
  sizeBytes: number
  appendToForm(formData: FormData, fieldName: string): void
}

export type PickResult = { status: 'picked'; file: PickedFile } | { status: 'cancelled' } | { status: 'denied' }

export interface DownloadRequest {
  url: string
  headers: Record<string, string>
  /** Identifies the content. It must be safe as a directory name. */
  cacheKey: string
  /** The name that the share sheet shows. */
  fileName: string
}

export interface PdfViewProps {
  uri: string
  backgroundColor: string
  onError(): void
}

export interface DocumentDevice {
  /** Only the camera can be denied: the system's gallery picker needs no permission. */
  pickPhoto(source: PhotoSource): Promise<PickResult>
  pickPdf(): Promise<PickResult>
  /** Resolves to a local URI, with no request if the file is cached. A failed request rejects with an ApiError. */
  downloadFile(request: DownloadRequest): Promise<string>
  /** Deletes every picked and downloaded file. */
  deleteDocuments(): Promise<void>
  PdfView: ComponentType<PdfViewProps>
}
