export const photos = {
    position: 'Photo {{position}} of {{total}}',
    previous: 'Previous photo',
    next: 'Next photo',
    notArrived: 'This photo has not arrived yet.',
    notStored: 'This photo loads when you are online.',
    field: {
        heading: 'Photos · {{used}} of {{total}}',
        add: 'Add',
        addLabel: 'Add photos',
        remove: 'Remove photo {{position}}',
    },
    camera: {
        takePhoto: 'Take photo',
        torchOn: 'Turn torch on',
        torchOff: 'Turn torch off',
        libraryShort: 'Library',
        library: 'Choose from library',
        openSettings: 'Open settings',
        addFailed: 'A photo could not be added. Try again.',
        libraryDenied: 'No access to your photo library',
        problems: {
            denied: {
                title: 'No access to the camera',
                hint: 'Choose photos from your library instead, or allow the camera in your phone’s settings.',
            },
            broken: {
                title: 'The camera did not start',
                hint: 'Another app may be using it. You can choose photos from your library instead.',
            },
            bothDenied: {
                title: 'No access to camera or photos',
                hint: 'To add photos, allow Tapcrib to use the camera or your photo library in your phone’s settings.',
            },
        },
    },
    upload: {
        retryBadge: 'Retry',
        retryLabel: 'Retry upload',
        waiting: 'Waiting to upload',
        waitingText: 'The photo is saved on this phone.',
        failed: 'Upload failed',
        failedText:
            'The photo is saved on this phone, and Tapcrib keeps trying.',
        rejected: 'Upload not accepted',
        rejectedText:
            'Only you can see this photo. It is not sent again unless you retry.',
        discard: 'Discard',
        discardTitle: 'Discard this photo?',
        discardMessage:
            'It has not been uploaded and will be deleted from this phone. The item or report stays.',
        discardConfirm: 'Discard photo',
    },
}
