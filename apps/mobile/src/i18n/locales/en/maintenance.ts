export const maintenance = {
    newReport: 'New report',
    types: {
        fault: 'Fault',
        inspection: 'Inspection',
        repair: 'Repair done',
    },
    states: {
        open: 'Open',
        closed: 'Closed',
    },
    reportedBy: 'Reported by {{member}}',
    closedBy: 'Closed by {{member}}',
    form: {
        type: 'Type of report',
        description: 'Description',
        descriptionRequired: 'Enter a description',
        prompts: {
            fault: 'What is wrong?',
            inspection: 'What did you check and find?',
            repair: 'What was repaired?',
        },
        outOfService: 'Take out of service',
        outOfServiceHint:
            'It cannot be assigned until an admin closes the report.',
        outOfServiceAssignedHint:
            'It goes into maintenance when it is returned.',
        submit: 'Save report',
        confirmation: 'Report for {{item}} saved.',
    },
    close: {
        title: 'Close report',
        alsoClose: 'Also close',
        backInService: 'The item goes back in service.',
        staysOutOfService: 'Another open report keeps the item out of service.',
        confirmation: 'Report for {{item}} closed.',
    },
    empty: {
        item: {
            title: 'No reports yet',
            hint: 'Faults, inspections and repairs of this item are listed here.',
        },
        open: {
            title: 'No open reports',
            hint: 'To report a problem, tap the tool’s tag and choose “Report fault”.',
            action: 'Show closed reports',
        },
        closed: {
            title: 'No closed reports',
            hint: 'A report moves here when an admin closes it.',
            action: 'Show open reports',
        },
    },
}
