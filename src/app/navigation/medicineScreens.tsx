import { DoseHistoryScreen } from '@/screens/DoseHistory'
import { DoseReminderScreen } from '@/screens/DoseReminder'
import { LogDoseScreen } from '@/screens/LogDose'
import { MedicineDetailScreen } from '@/screens/MedicineDetail'
import { MedicineEditorScreen } from '@/screens/MedicineEditor'
import { NotificationsScreen } from '@/screens/Notifications'
import { RefillFormScreen } from '@/screens/RefillForm'
import { RefillOrderScreen } from '@/screens/RefillOrder'
import { ScanPrescriptionScreen } from '@/screens/ScanPrescription'

import { Stack } from './Stack'

export const medicineScreens = (
  <Stack.Group>
    <Stack.Screen name="ScanPrescription" component={ScanPrescriptionScreen} />
    <Stack.Screen name="MedicineEditor" component={MedicineEditorScreen} />
    <Stack.Screen name="MedicineDetail" component={MedicineDetailScreen} />
    <Stack.Screen name="LogDose" component={LogDoseScreen} />
    <Stack.Screen name="DoseHistory" component={DoseHistoryScreen} />
    <Stack.Screen name="DoseReminder" component={DoseReminderScreen} />
    <Stack.Screen name="RefillForm" component={RefillFormScreen} />
    <Stack.Screen name="RefillOrder" component={RefillOrderScreen} />
    <Stack.Screen name="Notifications" component={NotificationsScreen} />
  </Stack.Group>
)
