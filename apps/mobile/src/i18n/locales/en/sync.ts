export const sync = {
    syncNow: 'Sync now',
    lastSync: 'Last synced {{time}}',
    lastSyncToday: 'Last synced today at {{time}}',
    firstSyncPaused:
        'Paused: {{loadedCount, number}} of {{totalCount, number}} items saved',
    notRefreshed: 'Could not refresh. Last loaded {{time}}',
    storedItems_one:
        '{{count}} item is on this phone and works without signal.',
    storedItems_other:
        '{{count, number}} items are on this phone and work without signal.',
    status: {
        upToDate: {
            title: 'Everything is synced',
            hint: 'Changes sync by themselves while the app is open.',
        },
        refused: {
            title: 'Not everything was applied',
            hint: 'Check the list and redo what is still needed.',
        },
        sending: {
            title: 'Sending your changes',
            hint: 'You can keep working.',
        },
        firstSync: {
            title: 'Getting ready to work offline',
            hint: 'Keep the app open. You can already scan tags.',
        },
        offline: {
            title: 'You are offline',
            hint: 'Keep working. Your changes are saved on this phone and sent when you have signal.',
        },
        offlineBeforeFirstSync: {
            title: 'You are offline',
            hint: 'Connect once to save the items to this phone. After that, you can work without signal.',
        },
        failed: {
            title: 'Could not sync',
            hint: 'Your changes are safe on this phone, and the app keeps trying.',
        },
        storageOff: {
            title: 'Offline storage is off',
            hint: 'Changes go straight to the server, so scanning, assigning and returning need a connection.',
        },
    },
    refusedHeading: 'Not applied · {{count}}',
    waitingHeading: 'Waiting to be sent · {{count}}',
    photosHeading: 'Photos to upload · {{count}}',
    rejectedPhotosHeading: 'Photos not uploaded · {{count}}',
    unknownItem: 'Unknown item',
    openItem: 'Open item',
    openNamedItem: 'Open item {{item}}',
    dismiss: 'Dismiss',
    dismissNamed: 'Dismiss {{item}}',
    dismissAll: 'Dismiss all',
    discard: {
        title: 'Discard for good?',
        message:
            'This work has not been applied. Its text and photos will be deleted from this phone.',
        confirm: 'Discard',
    },
    unsent: {
        title: 'Not sent',
        text: 'This work did not reach your former organisation. Tell them if it still matters.',
        photos_one: '{{count}} photo',
        photos_other: '{{count}} photos',
        discard: 'Discard unsent work',
    },
    storage: {
        title: 'Offline storage',
        onHint: 'Items are saved on this phone, so you can work without signal',
        offHint: 'Everything needs a connection',
        enable: 'Turn on offline storage',
        enableOffline:
            'Turn on offline storage now, and the items are saved when you have signal.',
        disableTitle: 'Turn off offline storage?',
        disableMessage:
            'The items and photos saved on this phone will be deleted. They stay on the server, but you will need a connection to see or change them.',
        disable: 'Turn off',
        blockedTitle: 'Sync first',
        blockedMessage_one:
            '{{count}} change or photo has not been sent yet. You can turn off offline storage when nothing is waiting.',
        blockedMessage_other:
            '{{count}} changes or photos have not been sent yet. You can turn off offline storage when nothing is waiting.',
        openSync: 'Open Sync',
    },
    actions: {
        create_item: 'Add at {{target}}',
        edit_item: 'Edit details',
        assign_item: 'Assign to {{target}}',
        return_ok: 'Return OK',
        return_damaged: 'Return damaged',
        transfer_item: 'Hand over to {{target}}',
        extend_assignment: 'Change due date',
        move_item: 'Move to {{target}}',
        retire_item: 'Retire',
        mark_item_missing: 'Mark as missing',
        mark_item_found: 'Mark as found',
        write_off_item: 'Write off',
        report_fault: 'Report a fault',
        report_inspection: 'Record an inspection',
        report_repair: 'Record a repair',
        close_maintenance_report: 'Close a report',
    },
    details: {
        outOfService: 'Take out of service',
        addedPhotos_one: 'Add {{count}} photo',
        addedPhotos_other: 'Add {{count}} photos',
        removedPhotos_one: 'Remove {{count}} photo',
        removedPhotos_other: 'Remove {{count}} photos',
    },
}
