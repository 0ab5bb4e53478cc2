import { type AreaMapProps, type Coordinates, KM_PER_LATITUDE_DEGREE } from '@/shared/device'
import { useTheme } from '@/shared/theme'

import './AreaMap.css'

/** The search radius as a percentage of the map's height. */
const RADIUS_PERCENT = 44

function Backdrop() {
  const { colors, tints } = useTheme()

  return (
    <svg aria-hidden viewBox="0 0 400 240" preserveAspectRatio="xMidYMid slice" fill="none">
      <rect width={400} height={240} fill={tints.green} />
      <path d="M-10 200C70 160 130 215 220 205S340 160 410 165" stroke={colors.blue} strokeWidth={14} opacity={0.2} />
      <path d="M-10 55 410 130M-10 140 410 25M88-10 145 250M300-10 262 250" stroke={colors.card} strokeWidth={6} />
      <path
        d="M25-10 50 250M195-10 205 250M365-10 345 250M-10 15 410 80M-10 230 410 215"
        stroke={colors.card}
        strokeWidth={2}
      />
    </svg>
  )
}

/** Draws the radius and the pins at their true positions, over fictional streets. */
export function AreaMap({ center, radiusKm, markers, onMarkerPress }: AreaMapProps) {
  const { colors } = useTheme()
  const percentPerDegree = (KM_PER_LATITUDE_DEGREE / radiusKm) * RADIUS_PERCENT

  function getOffset({ lat, lng }: Coordinates): string {
    const eastPercent = (lng - center.lng) * Math.cos((center.lat * Math.PI) / 180) * percentPerDegree
    return `${eastPercent}cqh ${(center.lat - lat) * percentPerDegree}cqh`
  }

  return (
    <div className="area-map" style={{ color: colors.primary }}>
      <Backdrop />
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
