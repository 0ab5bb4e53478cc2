export { DeleteReadingButton } from './DeleteReadingButton'
export { ReadingForm } from './ReadingForm'
