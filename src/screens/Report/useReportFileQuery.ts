import { useQuery } from '@tanstack/react-query'

import { useServices } from '@/shared/services'

/** Returns the report as a local file. One that was opened before also opens offline. */
export function useReportFileQuery({ fileId, bookingCode }: { fileId: string; bookingCode: string }) {
  const { apiUrl, auth, device } = useServices()
  const fileName = `Kushal-report-${bookingCode}.pdf`

  return useQuery({
    queryKey: ['files', fileId],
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
