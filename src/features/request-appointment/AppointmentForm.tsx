import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'

import { useFreeSlotStartsQuery } from '@/entities/appointment'
import { type Member, MemberRow, MemberSheet, useMembersQuery } from '@/entities/member'
import { formatDayInSentence, formatTime, useDisclosure } from '@/shared/lib'
import { useNow } from '@/shared/services'
import {
  Button,
  ErrorNotice,
  ListCard,
  QueryBoundary,
  Screen,
  Section,
  Skeleton,
  StackHeader,
  TextButton,
} from '@/shared/ui'

import { TimePicker } from './TimePicker'
import { useRequestAppointmentMutation } from './useRequestAppointmentMutation'

interface AppointmentFormProps {
  providerId: string
  initialMemberId: string | undefined
  /** The patient while no member is chosen, or if the chosen one was deleted. */
  defaultMember: Member
  /** The provider's details, shown above the form. */
  children: ReactNode
}

export function AppointmentForm({ providerId, initialMemberId, defaultMember, children }: AppointmentFormProps) {
  const { t } = useTranslation()
  const now = useNow()
  const memberSheet = useDisclosure()
  const [memberId, setMemberId] = useState(initialMemberId)
  const [chosenSlotStart, setChosenSlotStart] = useState<string>()
  const slotStartsQuery = useFreeSlotStartsQuery(providerId)
  const requestAppointment = useRequestAppointmentMutation()
  const member = useMembersQuery().data?.find(({ id }) => id === memberId) ?? defaultMember
  const slotStart = slotStartsQuery.data?.find(freeSlotStart => freeSlotStart === chosenSlotStart)

  function submitRequest() {
    if (slotStart !== undefined) {
      requestAppointment.mutate({ providerId, memberId: member.id, slotStart })
    }
  }

  const submitLabel =
    slotStart === undefined
      ? t('appointment.request')
      : t('appointment.requestAt', { time: `${formatDayInSentence(slotStart, now)}, ${formatTime(slotStart)}` })
  const footer = (
    <>
      <ErrorNotice error={requestAppointment.error} onRetry={submitRequest} />
      <Button
        label={submitLabel}
        requiresNetwork
        isDisabled={slotStart === undefined}
        isPending={requestAppointment.isPending}
        onPress={submitRequest}
      />
    </>
  )
  return (
    <Screen header={<StackHeader />} footer={footer}>
      {children}
      <Section title={t('appointment.formTitle')}>
        <ListCard>
          <MemberRow
            member={member}
            action={
              <TextButton
                label={t('common.change')}
                accessibilityLabel={t('booking.changePatient')}
                onPress={memberSheet.open}
              />
            }
          />
        </ListCard>
        <QueryBoundary isCompact query={slotStartsQuery} skeleton={<Skeleton height={174} />}>
          {slotStarts => <TimePicker slotStarts={slotStarts} value={slotStart} onChange={setChosenSlotStart} />}
        </QueryBoundary>
      </Section>
      <MemberSheet
        disclosure={memberSheet}
        title={t('appointment.patientTitle')}
        value={member.id}
        onChange={setMemberId}
      />
    </Screen>
  )
}
