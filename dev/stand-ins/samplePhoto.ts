/** A valid JPEG of 16 x 12 pixels, which the real server accepts. */
const SAMPLE_JPEG_BASE64 =
    '/9j/2wBDABALDA4MChAODQ4SERATGCgaGBYWGDEjJR0oOjM9PDkzODdASFxOQERXRTc4UG1RV19iZ2hnPk1xeXBkeFxlZ2P/2wBDARESEhgVGC8aGi9jQjhCY2NjY2NjY2NjY2NjY2NjY2NjY2NjY2NjY2NjY2NjY2NjY2NjY2NjY2NjY2NjY2NjY2P/wAARCAAMABADASIAAhEBAxEB/8QAFQABAQAAAAAAAAAAAAAAAAAAAAX/xAAUEAEAAAAAAAAAAAAAAAAAAAAA/8QAFQEBAQAAAAAAAAAAAAAAAAAABQb/xAAUEQEAAAAAAAAAAAAAAAAAAAAA/9oADAMBAAIRAxEAPwCmAnCL/9k='

let photoCount = 0

/** Returns a data URI that differs from all earlier ones, as the URI of a new file would. */
export function createSamplePhotoUri(): string {
    photoCount += 1
    return `data:image/jpeg;photo=${photoCount};base64,${SAMPLE_JPEG_BASE64}`
}
