import { useMutation } from '@tanstack/react-query'
import { Controller, FormProvider, useForm } from 'react-hook-form'
import { useTranslation } from 'react-i18next'

import { type Member, MEMBERS_QUERY_KEY, PersonFields } from '@/entities/member'
import { readBody, type Schemas, useIdempotencyHeader } from '@/shared/api'
import { useServices } from '@/shared/services'
import { ChoiceField, FormScreen, StackHeader, Text } from '@/shared/ui'

type MemberInput = Schemas['MemberInput']

const RELATIONS: Member['relation'][] = ['spouse', 'child', 'parent', 'other']

function useSaveMemberMutation(memberId: string | undefined) {
  const { api, queryClient } = useServices()
  const header = useIdempotencyHeader()
  return useMutation({
    mutationFn: (body: MemberInput) =>
      memberId === undefined
        ? readBody(api.POST('/members', { body, params: { header } }))
        : readBody(api.PUT('/members/{member_id}', { body, params: { path: { member_id: memberId } } })),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: MEMBERS_QUERY_KEY }),
  })
}

interface MemberFormProps {
  /** Undefined for a new member. */
  member: Member | undefined
  onSaved(member: Pick<Member, 'id'>): void
}

export function MemberForm({ member, onSaved }: MemberFormProps) {
  const { t } = useTranslation()
  const saveMember = useSaveMemberMutation(member?.id)
  const form = useForm<MemberInput>({
    defaultValues: { name: member?.name ?? '', dob: member?.dob, sex: member?.sex, relation: member?.relation },
  })

  return (
    <FormScreen
      header={<StackHeader title={member ? t('member.editTitle') : t('member.add')} />}
      submitLabel={t('common.save')}
      isDirty={form.formState.isDirty}
      mutation={saveMember}
      onSubmit={form.handleSubmit(values => saveMember.mutate(values))}
      onSaved={onSaved}
    >
      <Text color="secondaryText">{t('profile.subtitle')}</Text>
      <FormProvider {...form}>
        <PersonFields />
      </FormProvider>
      <Controller
        control={form.control}
        name="relation"
        rules={{ required: t('common.choiceRequired') }}
        render={({ field, fieldState }) => (
          <ChoiceField
            label={t('member.relation')}
            options={RELATIONS.map(relation => ({ value: relation, label: t(`member.relations.${relation}`) }))}
            value={field.value}
            error={fieldState.error?.message}
            onChange={field.onChange}
          />
        )}
      />
    </FormScreen>
  )
}
