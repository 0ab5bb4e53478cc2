import Check from 'lucide-react-native/icons/check'
import ChevronDown from 'lucide-react-native/icons/chevron-down'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'

import { Icon, ListCard, Row, Section, Text, TextButton } from '@/shared/ui'

const COLLAPSED_TEST_COUNT = 6

export function IncludedTests({ tests }: { tests: string[] }) {
  const { t } = useTranslation()
  const [isExpanded, setIsExpanded] = useState(false)
  const visibleTests = isExpanded ? tests : tests.slice(0, COLLAPSED_TEST_COUNT)

  return (
    <Section title={t('catalog.testsIncluded', { count: tests.length })}>
      <ListCard>
        {visibleTests.map((test, index) => (
          <Row key={index} gap="md" style={styles.row}>
            <Icon icon={Check} color="primary" size={18} />
            <Text variant="label" weight="regular">
              {test}
            </Text>
          </Row>
        ))}
        {visibleTests.length < tests.length && (
          <Row style={styles.row}>
            <TextButton
              icon={ChevronDown}
              label={t('catalog.showAll', { count: tests.length })}
              onPress={() => setIsExpanded(true)}
            />
          </Row>
        )}
      </ListCard>
    </Section>
  )
}

const styles = StyleSheet.create({
  row: { paddingVertical: 11 },
})
