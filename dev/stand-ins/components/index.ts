export { CameraView } from './CameraView'
export { DatePicker } from './DatePicker'
export { useCameraHandle } from './useCameraHandle'
