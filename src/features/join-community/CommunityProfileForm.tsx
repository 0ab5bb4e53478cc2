import { useMutation } from '@tanstack/react-query'
import Eye from 'lucide-react-native/icons/eye'
import Lock from 'lucide-react-native/icons/lock'
import { useForm } from 'react-hook-form'
import { useTranslation } from 'react-i18next'

import { COMMUNITY_QUERY_KEY } from '@/entities/community'
import { getRefusal, readBody, type Schemas } from '@/shared/api'
import { useServices } from '@/shared/services'
import { FormScreen, FormTextField, IconTile, ListCard, ListRow, showToast, StackHeader } from '@/shared/ui'

import { LeaveCommunityButton } from './LeaveCommunityButton'

const MAX_DISPLAY_NAME_LENGTH = 30

/** The field limits the length, so the server refuses a name only if it has no letter. */
function isNameRefusal(error: Error | null): boolean {
  return getRefusal(error)?.errorCode === 'invalid_input'
}

interface CommunityProfileFormProps {
  /** Null if the user has not joined. */
  displayName: string | null
  suggestedName: string
  onDone(): void
}

export function CommunityProfileForm({ displayName, suggestedName, onDone }: CommunityProfileFormProps) {
  const { t } = useTranslation()
  const { api, queryClient } = useServices()
  const hasJoined = displayName !== null
  const form = useForm({
    defaultValues: { displayName: displayName ?? suggestedName.slice(0, MAX_DISPLAY_NAME_LENGTH) },
  })
  const saveProfile = useMutation({
    mutationFn: (body: Schemas['CommunityProfileInput']) => readBody(api.PUT('/community/profile', { body })),
    onSuccess: () => {
      showToast(hasJoined ? t('common.saved') : t('community.join.done'))
      queryClient.invalidateQueries({ queryKey: COMMUNITY_QUERY_KEY })
    },
    onError: error => {
      if (isNameRefusal(error)) {
        form.setError('displayName', { message: t('community.join.nameNeedsLetter') })
      }
    },
  })

  return (
    <FormScreen
      header={<StackHeader title={hasJoined ? t('community.profile') : t('community.join.title')} />}
      submitLabel={hasJoined ? t('common.save') : t('community.join.action')}
      isDirty={form.formState.isDirty}
      mutation={{ ...saveProfile, error: isNameRefusal(saveProfile.error) ? null : saveProfile.error }}
      onSubmit={form.handleSubmit(values => saveProfile.mutate(values))}
      onSaved={onDone}
    >
      <FormTextField
        control={form.control}
        name="displayName"
        rules={{ validate: name => name.trim() !== '' || t('community.join.nameRequired') }}
        label={t('community.join.displayName')}
        maxLength={MAX_DISPLAY_NAME_LENGTH}
        autoCapitalize="words"
        autoComplete="nickname"
        enterKeyHint="done"
      />
      <ListCard>
        <ListRow
          leading={<IconTile icon={Eye} tone="blue" />}
          title={t('community.join.publicTitle')}
          subtitle={t('community.join.publicMessage')}
        />
        <ListRow
          leading={<IconTile icon={Lock} tone="green" />}
          title={t('community.join.privateTitle')}
          subtitle={t('community.join.privateMessage')}
        />
      </ListCard>
      {hasJoined && <LeaveCommunityButton onLeft={onDone} />}
    </FormScreen>
  )
}
