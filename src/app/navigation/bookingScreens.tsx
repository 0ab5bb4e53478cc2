import { BookingScreen } from '@/screens/Booking'
import { BookingStatusScreen } from '@/screens/BookingStatus'
import { BookingsScreen } from '@/screens/Bookings'
import { PackageDetailScreen } from '@/screens/PackageDetail'
import { PaymentScreen } from '@/screens/Payment'
import { PrescriptionScreen } from '@/screens/Prescription'
import { ReportScreen } from '@/screens/Report'
import { ReportsScreen } from '@/screens/Reports'
import { RescheduleScreen } from '@/screens/Reschedule'

import { Stack } from './Stack'

export const bookingScreens = (
  <Stack.Group>
    <Stack.Screen name="PackageDetail" component={PackageDetailScreen} />
    <Stack.Screen name="Booking" component={BookingScreen} />
    <Stack.Screen name="Prescription" component={PrescriptionScreen} />
    <Stack.Screen name="Payment" component={PaymentScreen} />
    <Stack.Screen name="BookingStatus" component={BookingStatusScreen} />
    <Stack.Screen name="Reschedule" component={RescheduleScreen} />
    <Stack.Screen name="Bookings" component={BookingsScreen} />
    <Stack.Screen name="Reports" component={ReportsScreen} />
    <Stack.Screen name="Report" component={ReportScreen} />
  </Stack.Group>
)
