import { useStore } from 'zustand'

import { listKeys } from '@/shared/lib'

import { cameraSubject, SAMPLE_PRESCRIPTIONS } from '../../stand-ins/samplePrescriptions'

export function CameraSection() {
  const { sampleName } = useStore(cameraSubject)

  return (
    <section>
      <h2>Prescription in front of the camera</h2>
      <div className="controls">
        {listKeys(SAMPLE_PRESCRIPTIONS).map(name => (
          <label key={name}>
            <input
              type="radio"
              checked={name === sampleName}
              onChange={() => cameraSubject.setState({ sampleName: name })}
            />{' '}
            {name}
          </label>
        ))}
      </div>
      <small>The gallery button reads any image of yours.</small>
    </section>
  )
}
