import { useEffect, useMemo, useRef, useState } from 'react'
import { StyleSheet } from 'react-native'
import MapView, { Circle, Marker } from 'react-native-maps'

import { type AreaMapProps, KM_PER_LATITUDE_DEGREE } from '@/shared/device'
import { useTheme } from '@/shared/theme'

const VISIBLE_RADIUS_COUNT = 2.3
const CENTER_ANCHOR = { x: 0.5, y: 0.5 }

export function AreaMap({ center, radiusKm, markers, onMarkerPress }: AreaMapProps) {
  const { colors, isDark } = useTheme()
  const mapRef = useRef<MapView>(null)
  const [isMapReady, setIsMapReady] = useState(false)
  const region = useMemo(() => {
    const delta = (VISIBLE_RADIUS_COUNT * radiusKm) / KM_PER_LATITUDE_DEGREE
    return { latitude: center.lat, longitude: center.lng, latitudeDelta: delta, longitudeDelta: delta }
  }, [center.lat, center.lng, radiusKm])
  useEffect(() => {
    // Android drops a camera move that precedes onMapReady.
    if (isMapReady) {
      mapRef.current?.animateToRegion(region)
    }
  }, [isMapReady, region])

  return (
    <MapView
      ref={mapRef}
      style={StyleSheet.absoluteFill}
      initialRegion={region}
      userInterfaceStyle={isDark ? 'dark' : 'light'}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      onMapReady={() => setIsMapReady(true)}
    >
      <Circle
        center={{ latitude: center.lat, longitude: center.lng }}
        radius={radiusKm * 1000}
        strokeColor={colors.primary}
        fillColor={`${colors.primary}1A`}
      />
      {markers.map(({ id, lat, lng, isSelected, accessibilityLabel, pin }) => (
        <Marker
          key={id}
          coordinate={{ latitude: lat, longitude: lng }}
          anchor={CENTER_ANCHOR}
          zIndex={isSelected ? 1 : 0}
          accessibilityLabel={accessibilityLabel}
          onPress={() => onMarkerPress(id)}
        >
          {pin}
        </Marker>
      ))}
    </MapView>
  )
}
