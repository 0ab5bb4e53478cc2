import { AppointmentScreen } from '@/screens/Appointment'
import { AppointmentsScreen } from '@/screens/Appointments'
import { NearbyScreen } from '@/screens/Nearby'
import { ProviderDetailScreen } from '@/screens/ProviderDetail'
import { SearchCenterScreen } from '@/screens/SearchCenter'

import { Stack } from './Stack'

export const nearbyScreens = (
  <Stack.Group>
    <Stack.Screen name="Nearby" component={NearbyScreen} />
    <Stack.Screen name="SearchCenter" component={SearchCenterScreen} />
    <Stack.Screen name="ProviderDetail" component={ProviderDetailScreen} />
    <Stack.Screen name="Appointment" component={AppointmentScreen} />
    <Stack.Screen name="Appointments" component={AppointmentsScreen} />
  </Stack.Group>
)
