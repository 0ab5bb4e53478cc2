import { render, screen } from '@testing-library/react-native'

import { PdfView } from './PdfView'

jest.mock('react-native-pdf', () => 'Pdf')

function renderPdf(onError = jest.fn()) {
  render(<PdfView uri="file:///cache/report.pdf" backgroundColor="white" onError={onError} />)
}

it('turns off the default of trusting every certificate', () => {
  renderPdf()

  expect(screen.root).toHaveProp('trustAllCerts', false)
})

it('reports a file that cannot be rendered', () => {
  const onError = jest.fn()
  renderPdf(onError)

  screen.root.props.onError(new Error('Password required or incorrect password.'))

  expect(onError).toHaveBeenCalledTimes(1)
})
