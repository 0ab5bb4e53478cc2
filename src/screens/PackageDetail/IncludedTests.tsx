import Check from 'lucide-react-native/icons/check'
import ChevronDown from 'lucide-react-native/icons/chevron-down'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'

import { type LabPackage, usePackageQuery } from '@/entities/lab-package'
import { Icon, ListCard, QueryBoundary, Row, Section, Text, TextButton } from '@/shared/ui'

const COLLAPSED_TEST_COUNT = 6

function TestList({ tests }: { tests: string[] }) {
  const { t } = useTranslation()
  const [isExpanded, setIsExpanded] = useState(false)
  const visibleTests = isExpanded ? tests : tests.slice(0, COLLAPSED_TEST_COUNT)

  return (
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
  )
}

export function IncludedTests({ labPackage }: { labPackage: LabPackage }) {
  const { t } = useTranslation()
  const packageQuery = usePackageQuery(labPackage.id)

  return (
    <Section title={t('catalog.testsIncluded', { count: labPackage.testCount })}>
      <QueryBoundary isCompact query={packageQuery}>
        {({ tests }) => <TestList tests={tests} />}
      </QueryBoundary>
    </Section>
  )
}

const styles = StyleSheet.create({
  row: { paddingVertical: 11 },
})
