import { Card } from '../content/Card'
import { type IconAppearance, IconTile } from '../content/IconTile'
import { Button, type ButtonProps } from '../controls/Button'
import { Column, Row } from '../primitives/Flex'
import { Text } from '../primitives/Text'

interface EmptyCardProps extends IconAppearance {
  title: string
  message: string
  action?: ButtonProps
}

/** Fills one section of a screen that has nothing to show. */
export function EmptyCard({ icon, tone, title, message, action }: EmptyCardProps) {
  return (
    <Card>
      <Row gap="md" align="flex-start">
        <IconTile icon={icon} tone={tone} />
        <Column flex={1} gap="sm">
          <Column>
            <Text variant="label">{title}</Text>
            <Text color="secondaryText">{message}</Text>
          </Column>
          {action && (
            <Row>
              <Button variant="tonal" size="small" {...action} />
            </Row>
          )}
        </Column>
      </Row>
    </Card>
  )
}
