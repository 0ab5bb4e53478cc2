import type { ReactNode } from 'react'
import { StyleSheet } from 'react-native'

import { spacing } from '@/shared/theme'

import { Column, Row } from '../primitives/Flex'
import { Text } from '../primitives/Text'

interface SectionProps {
  title: string
  action?: ReactNode
  children?: ReactNode
}

export function Section({ title, action, children }: SectionProps) {
  return (
    <Column gap="md" style={styles.section}>
      <Row wrap justify="space-between">
        <Text role="heading" variant="title">
          {title}
        </Text>
        {action}
      </Row>
      {children}
    </Column>
  )
}

const styles = StyleSheet.create({
  section: { paddingTop: spacing.sm },
})
