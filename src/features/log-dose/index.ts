export * from './DoseList'
export { DOSE_STATUS_APPEARANCES } from './DoseStatusBadge'
export * from './RefusedDoseNotices'
export * from './useDoseActions'
