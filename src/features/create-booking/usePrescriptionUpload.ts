import { useMutation } from '@tanstack/react-query'

import { useCart } from '@/entities/lab-package'
import { readBody } from '@/shared/api'
import type { PhotoSource, PickedFile } from '@/shared/device'
import { useServices } from '@/shared/services'

export const MAX_FILE_MEGABYTES = 10

export type PrescriptionSource = PhotoSource | 'pdf'
export type PrescriptionUpload = ReturnType<typeof usePrescriptionUpload>

function isTooLarge(file: PickedFile): boolean {
  return file.sizeBytes > MAX_FILE_MEGABYTES * 1024 * 1024
}

/** Picks a file, uploads it and puts its id in the cart. */
export function usePrescriptionUpload() {
  const { api, device } = useServices()
  const cart = useCart()

  const uploadFile = useMutation({
    mutationFn: (file: PickedFile) => {
      const formData = new FormData()
      file.appendToForm(formData, 'file')
      return readBody(api.POST('/files', { body: { file: file.uri }, bodySerializer: () => formData }))
    },
    onSuccess: ({ id }) => cart.setPrescription(id),
  })
  const pickFile = useMutation({
    mutationFn: (source: PrescriptionSource) => (source === 'pdf' ? device.pickPdf() : device.pickPhoto(source)),
    onMutate: uploadFile.reset,
    onSuccess: result => {
      if (result.status === 'picked' && !isTooLarge(result.file)) {
        uploadFile.mutate(result.file)
      }
    },
  })
  const uploadedFile = uploadFile.variables

  return {
    pickFile: pickFile.mutate,
    isUploading: uploadFile.isPending,
    isCameraDenied: pickFile.data?.status === 'denied',
    isFileTooLarge: pickFile.data?.status === 'picked' && isTooLarge(pickFile.data.file),
    error: pickFile.error ?? uploadFile.error,
    retryUpload: uploadedFile && (() => uploadFile.mutate(uploadedFile)),
  }
}
