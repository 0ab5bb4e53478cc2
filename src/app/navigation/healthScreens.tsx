import { HealthExportScreen } from '@/screens/HealthExport'
import { ReadingFormScreen } from '@/screens/ReadingForm'

import { Stack } from './Stack'

export const healthScreens = (
  <Stack.Group>
    <Stack.Screen name="ReadingForm" component={ReadingFormScreen} />
    <Stack.Screen name="HealthExport" component={HealthExportScreen} />
  </Stack.Group>
)
