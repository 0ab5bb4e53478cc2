import { useMutation } from '@tanstack/react-query'

import { getRefusal, readBody, type Schemas } from '@/shared/api'
import { useServices } from '@/shared/services'

/** Requests a code for a phone number, and resolves to the time from which another can be requested. */
export function useRequestCodeMutation() {
  const { api, device } = useServices()

  async function requestResendDelaySeconds(phone: string): Promise<number> {
    try {
      return (await readBody(api.POST('/auth/code', { body: { phone } }))).resendDelaySeconds
    } catch (error) {
      // The code that was sent moments ago still works, so the user goes on to enter it.
      const refusal = getRefusal(error)
      if (refusal?.errorCode === 'resend_too_soon') {
        return Number(refusal.params.seconds)
      }
      throw error
    }
  }

  return useMutation({
    mutationFn: async (phone: string) => {
      const resendDelaySeconds = await requestResendDelaySeconds(phone)
      return { phone, resendAtMs: device.clock.getNow().getTime() + resendDelaySeconds * 1000 }
    },
  })
}

export function useVerifyCodeMutation() {
  const { api, auth } = useServices()
  return useMutation({
    mutationFn: async (body: Schemas['VerifyRequest']) =>
      auth.signIn(await readBody(api.POST('/auth/verify', { body }))),
  })
}
