import FileText from 'lucide-react-native/icons/file-text'
import FlaskConical from 'lucide-react-native/icons/flask-conical'
import ScanLine from 'lucide-react-native/icons/scan-line'
import Stethoscope from 'lucide-react-native/icons/stethoscope'
import Users from 'lucide-react-native/icons/users'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'

import { useRootNavigation } from '@/shared/navigation'
import { spacing } from '@/shared/theme'
import { type IconAppearance, IconTile, Row, Text, Touchable } from '@/shared/ui'

function Shortcut({ label, onPress, ...appearance }: IconAppearance & { label: string; onPress(): void }) {
  return (
    <Touchable onPress={onPress} style={styles.shortcut}>
      <IconTile {...appearance} size="shortcut" />
      <Text variant="caption" weight="medium">
        {label}
      </Text>
    </Touchable>
  )
}

export function Shortcuts() {
  const { t } = useTranslation()
  const { navigate } = useRootNavigation()

  return (
    <Row wrap gap="xs" style={styles.row}>
      <Shortcut
        icon={FlaskConical}
        tone="teal"
        label={t('home.bookTest')}
        onPress={() => navigate('Tabs', { screen: 'Tests' })}
      />
      <Shortcut icon={ScanLine} tone="violet" label={t('home.scan')} onPress={() => navigate('ScanPrescription')} />
      <Shortcut icon={FileText} tone="blue" label={t('home.reports')} onPress={() => navigate('Reports')} />
      <Shortcut icon={Stethoscope} tone="rose" label={t('home.nearby')} onPress={() => navigate('Nearby')} />
      <Shortcut icon={Users} tone="amber" label={t('member.family')} onPress={() => navigate('Family')} />
    </Row>
  )
}

const styles = StyleSheet.create({
  row: { rowGap: spacing.md, paddingTop: spacing.md },
  shortcut: { flexGrow: 1, minWidth: '18%', alignItems: 'center', gap: 6 },
})
