import { focusManager } from '@tanstack/react-query'
import { act, fireEvent, render, screen } from '@testing-library/react-native'
import { createRef } from 'react'
import { check, request } from 'react-native-permissions'
import { useCameraDevice } from 'react-native-vision-camera'

import { scanDevice } from './scanDevice'

const mockCapturePhoto = jest.fn()

jest.mock('@react-native-ml-kit/text-recognition', () => ({}))
jest.mock('react-native-permissions', () => require('react-native-permissions/mock'))
jest.mock('react-native-vision-camera', () => ({
  Camera: 'Camera',
  useCameraDevice: jest.fn(),
  usePhotoOutput: () => ({ capturePhotoToFile: mockCapturePhoto }),
}))
jest.mock('react-native-blob-util', () => ({
  fs: { dirs: { CacheDir: '/cache' }, exists: async () => true, mv: jest.fn(), stat: async () => ({ size: '2048' }) },
}))

function renderCamera(cameraDevice) {
  const props = { ref: createRef(), onError: jest.fn() }
  jest.mocked(useCameraDevice).mockReturnValue(cameraDevice)
  render(<scanDevice.CameraView isTorchOn {...props} />)
  return props
}

beforeEach(() => focusManager.setFocused(true))

it.each([
  ['granted', true],
  ['denied', false],
  ['blocked', false],
  ['unavailable', false],
])('translates the permission status %s to %s', async (status, expected) => {
  jest.mocked(check).mockResolvedValueOnce(status)

  expect(await scanDevice.hasCameraPermission()).toBe(expected)
})

it('resolves when the user refuses the permission', async () => {
  jest.mocked(request).mockResolvedValueOnce('blocked')

  await expect(scanDevice.requestCameraPermission()).resolves.toBeUndefined()
})

it('turns the path of a photo into a URI in the documents directory', async () => {
  mockCapturePhoto.mockResolvedValue({ filePath: '/tmp/capture.jpg' })
  const { ref } = renderCamera({})

  expect(await ref.current.takePhoto()).toMatch(/^file:\/\/\/cache\/documents\/.+\.jpg$/)
})

it('rejects when the capture fails', async () => {
  mockCapturePhoto.mockRejectedValue(new Error('Camera is closed.'))
  const { ref } = renderCamera({})

  await expect(ref.current.takePhoto()).rejects.toThrow('Camera is closed.')
})

it('reports the error of a phone without a back camera', () => {
  const { onError } = renderCamera(undefined)

  screen.root.props.onError(new Error('No CameraDevice exists at position "back"!'))

  expect(onError).toHaveBeenCalledTimes(1)
})

it.each([
  { hasTorch: true, eventName: 'started', expectedMode: 'on' },
  { hasTorch: true, eventName: 'stopped', expectedMode: undefined },
  { hasTorch: false, eventName: 'started', expectedMode: undefined },
])(
  'sets torchMode=$expectedMode on a $eventName camera with hasTorch=$hasTorch',
  ({ hasTorch, eventName, expectedMode }) => {
    renderCamera({ hasTorch })

    fireEvent(screen.root, eventName)

    expect(screen.root.props.torchMode).toBe(expectedMode)
  },
)

it('releases the camera in the background', () => {
  renderCamera({})

  act(() => focusManager.setFocused(false))

  expect(screen.root).toHaveProp('isActive', false)
})
