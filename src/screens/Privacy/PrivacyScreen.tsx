import Camera from 'lucide-react-native/icons/camera'
import FlaskConical from 'lucide-react-native/icons/flask-conical'
import HeartPulse from 'lucide-react-native/icons/heart-pulse'
import ShieldCheck from 'lucide-react-native/icons/shield-check'
import Trash from 'lucide-react-native/icons/trash'
import Users from 'lucide-react-native/icons/users'
import { useTranslation } from 'react-i18next'

import { Card, Disclaimer, IconTile, RowContent, Screen, StackHeader, Text } from '@/shared/ui'

const TOPICS = [
  { name: 'neverSold', icon: ShieldCheck, tone: 'green' },
  { name: 'healthData', icon: HeartPulse, tone: 'rose' },
  { name: 'bookings', icon: FlaskConical, tone: 'teal' },
  { name: 'device', icon: Camera, tone: 'violet' },
  { name: 'community', icon: Users, tone: 'amber' },
  { name: 'deletion', icon: Trash, tone: 'red' },
] as const

export function PrivacyScreen() {
  const { t } = useTranslation()

  return (
    <Screen header={<StackHeader title={t('privacy.title')} />}>
      {TOPICS.map(({ name, icon, tone }) => (
        <Card key={name}>
          <RowContent leading={<IconTile icon={icon} tone={tone} size="small" />} title={t(`privacy.${name}.title`)} />
          <Text color="secondaryText">{t(`privacy.${name}.text`)}</Text>
        </Card>
      ))}
      <Disclaimer />
    </Screen>
  )
}
