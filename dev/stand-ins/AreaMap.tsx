import { type AreaMapProps, type Coordinates, KM_PER_LATITUDE_DEGREE } from '@/shared/device'
import { useTheme } from '@/shared/theme'

import './AreaMap.css'

/** The search radius as a percentage of the map's height. */
const RADIUS_PERCENT = 44

/** Draws the radius and the pins at their true positions, with no tiles. */
export function AreaMap({ center, radiusKm, markers, onMarkerPress }: AreaMapProps) {
  const { colors, tints } = useTheme()
  const percentPerDegree = (KM_PER_LATITUDE_DEGREE / radiusKm) * RADIUS_PERCENT

  function getOffset({ lat, lng }: Coordinates): string {
    const eastPercent = (lng - center.lng) * Math.cos((center.lat * Math.PI) / 180) * percentPerDegree
    return `${eastPercent}cqh ${(center.lat - lat) * percentPerDegree}cqh`
  }

  return (
    <div className="area-map" style={{ color: colors.primary, backgroundColor: tints.green }}>
      <div className="radius" style={{ width: `${2 * RADIUS_PERCENT}cqh` }} />
      <div className="center" style={{ backgroundColor: colors.blue }} />
      {markers.map(marker => (
        <button
          key={marker.id}
          aria-label={marker.accessibilityLabel}
          aria-pressed={marker.isSelected}
          style={{ translate: getOffset(marker) }}
          onClick={() => onMarkerPress(marker.id)}
        >
          {marker.pin}
        </button>
      ))}
    </div>
  )
}
