export {
    CONNECTION_PRAGMAS,
    createStandIns,
    type Controls,
    type StandInCameraProps,
    type StandIns,
} from './createStandIns'
export type { DeviceRecords, DeviceSettings } from './deviceState'
export { RANDOM_TAG_UID, type TagDefect } from './nfc'
export { createSamplePhotoUri } from './samplePhoto'
export { createTagUid } from './tagUid'
