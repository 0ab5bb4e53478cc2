import { fireEvent, render, screen } from '@testing-library/react-native'

import { KM_PER_LATITUDE_DEGREE } from '@/shared/device'

import { AreaMap } from './AreaMap'

jest.mock('react-native-maps', () => ({ __esModule: true, default: 'MapView', Circle: 'Circle', Marker: 'Marker' }))

const PUNE = { lat: 18.52, lng: 73.86 }
const MARKER = { id: 'provider-1', ...PUNE, accessibilityLabel: 'Dr Rao', isSelected: false, pin: null }

function renderMap() {
  const props = { center: PUNE, radiusKm: 5, markers: [MARKER], onMarkerPress: jest.fn() }
  const animateToRegion = jest.fn()
  render(<AreaMap {...props} />, { createNodeMock: () => ({ animateToRegion }) })
  return { props, animateToRegion }
}

it('draws the search radius in meters', () => {
  renderMap()

  expect(screen.root.findByType('Circle')).toHaveProp('radius', 5000)
})

it('opens on a region that holds the whole search circle', () => {
  renderMap()

  expect(screen.root.props.initialRegion.latitudeDelta * KM_PER_LATITUDE_DEGREE).toBeGreaterThan(10)
})

it('moves to a center that arrived before the map was ready', () => {
  const { props, animateToRegion } = renderMap()
  screen.rerender(<AreaMap {...props} center={{ lat: 19.08, lng: 72.88 }} />)

  fireEvent(screen.root, 'mapReady')

  expect(animateToRegion.mock.calls).toEqual([[expect.objectContaining({ latitude: 19.08, longitude: 72.88 })]])
})

it('reports the id of a pressed marker', () => {
  const { props } = renderMap()

  fireEvent.press(screen.getByLabelText('Dr Rao'))

  expect(props.onMarkerPress).toHaveBeenCalledWith('provider-1')
})
