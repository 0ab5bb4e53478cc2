import { useQuery } from '@tanstack/react-query'

import { readBody } from '@/shared/api'
import { useServices } from '@/shared/services'

export function useFileMetadataQuery(fileId: string) {
  const { api } = useServices()
  return useQuery({
    queryKey: ['files', 'metadata', fileId],
    queryFn: () => readBody(api.GET('/files/{file_id}/metadata', { params: { path: { file_id: fileId } } })),
    staleTime: Infinity,
  })
}

/** Returns a local copy of `fileId`. One that was opened before also opens offline. */
export function useLocalFileQuery({ fileId, fileName }: { fileId: string; fileName: string }) {
  const { apiUrl, auth, device } = useServices()
  return useQuery({
    queryKey: ['files', 'content', fileId],
    queryFn: async () => {
      const headers = { Authorization: `Bearer ${await auth.getToken()}` }
      const uri = await device.downloadFile({ url: `${apiUrl}/files/${fileId}`, headers, cacheKey: fileId, fileName })
      return { uri, fileName }
    },
    networkMode: 'offlineFirst',
    staleTime: Infinity,
    // The system can purge the cache directory, so the URI is not kept after the screen closes.
    gcTime: 0,
    meta: { persistence: 'none' },
  })
}
