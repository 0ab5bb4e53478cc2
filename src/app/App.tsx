import type { InitialState } from '@react-navigation/native'
import { QueryClientProvider } from '@tanstack/react-query'
import { useEffect, useState } from 'react'
import { ErrorBoundary } from 'react-error-boundary'
import { GestureHandlerRootView } from 'react-native-gesture-handler'
import { KeyboardProvider } from 'react-native-keyboard-controller'
import { SafeAreaProvider } from 'react-native-safe-area-context'

import { type Services, ServicesContext } from '@/shared/services'
import { ToastHost } from '@/shared/ui'

import { Navigation } from './navigation/Navigation'
import { RenderErrorScreen } from './providers/RenderErrorScreen'
import { ThemeProvider } from './providers/ThemeProvider'

interface AppProps {
  services: Services
  initialNavigationState?: InitialState
}

export function App({ services, initialNavigationState }: AppProps) {
  const [isHydrated, setIsHydrated] = useState(false)
  useEffect(() => {
    services.hydration.then(() => {
      setIsHydrated(true)
      services.device.hideSplashScreen()
    })
  }, [services])

  if (!isHydrated) {
    return null
  }
  return (
    <ServicesContext value={services}>
      <QueryClientProvider client={services.queryClient}>
        <GestureHandlerRootView>
          <SafeAreaProvider>
            <KeyboardProvider>
              <ThemeProvider>
                <ErrorBoundary FallbackComponent={RenderErrorScreen}>
                  <Navigation initialState={initialNavigationState} />
                </ErrorBoundary>
                <ToastHost />
              </ThemeProvider>
            </KeyboardProvider>
          </SafeAreaProvider>
        </GestureHandlerRootView>
      </QueryClientProvider>
    </ServicesContext>
  )
}
