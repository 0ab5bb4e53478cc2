// Victory's own primitives also forward props that react-native-svg does not support, such as accessibilityHint.
import { Line, type LineProps, Path, type PathProps, Text, type TextProps } from 'react-native-svg'

export function SeriesPath({ d, style }: { d?: string; style?: PathProps }) {
  return (
    <Path
      d={d}
      fill={style?.fill}
      stroke={style?.stroke}
      strokeWidth={style?.strokeWidth}
      strokeDasharray={style?.strokeDasharray}
      strokeLinejoin="round"
    />
  )
}

export function AxisLine({ x1, y1, x2, y2, style }: LineProps & { style?: LineProps }) {
  return <Line x1={x1} y1={y1} x2={x2} y2={y2} stroke={style?.stroke} />
}

export function LabelText({ x, y, children }: TextProps) {
  return (
    <Text x={x} y={y}>
      {children}
    </Text>
  )
}
