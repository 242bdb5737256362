import { MAX_IMPORT_BYTES } from '@tapcrib/domain'
import { screen } from '@testing-library/react-native'
import { router } from 'expo-router'
import { DeviceEventEmitter } from 'react-native'
import { createTeam, renderApp } from '../../test/renderApp'

const ROW = { category: '', serial: null, siteName: null, tagUid: null }
const MAPPING = { ...ROW, name: 0, category: null, siteName: 1 }
const PREVIEW = {
    columns: ['Tool', 'Location', 'Code'],
    columnDetails: [
        { letter: 'A', sampleValues: ['Drill', 'Saw'] },
        { letter: 'B', sampleValues: ['Depot'] },
        { letter: 'C', sampleValues: ['S1'] },
    ],
    columnMapping: MAPPING,
    rows: [
        { ...ROW, rowNumber: 2, name: 'Drill', status: 'new' },
        { ...ROW, rowNumber: 3, name: 'Saw', status: 'existing' },
        {
            ...ROW,
            rowNumber: 7,
            name: '',
            status: 'invalid',
            reason: 'name_missing',
        },
    ],
    newSiteNames: ['Depot'],
    headerRowNumber: 1,
    leadingRows: [{ rowNumber: 1, text: 'Tool · Location · Code' }],
    sheetName: null,
    sheetNames: [],
}

async function openImport(previewChanges = {}) {
    const team = createTeam()
    team.server.answerRequests('POST /imports/preview', () => ({
        ...PREVIEW,
        ...previewChanges,
    }))
    team.server.answerRequests('POST /imports', () => {
        team.addItem({ name: 'Drill', tagUid: null })
        return { createdCount: 1, existingCount: 1, invalidCount: 1 }
    })
    const app = await renderApp(team, { member: team.admin, url: '/import' })
    app.controls.setNextDocument('tools.csv', 'Tool,Location,Code')
    return { team, app }
}

async function openColumns(previewChanges?) {
    const fixture = await openImport(previewChanges)
    await fixture.app.pressButton('Choose file')
    return fixture
}

async function openReview(previewChanges?) {
    const fixture = await openColumns(previewChanges)
    await fixture.app.pressButton('Continue')
    return fixture
}

function getLastFormField({ server }, pattern, name) {
    return server.listRequests(pattern).at(-1).body.get(name)
}

describe('choosing a file', () => {
    it('is not available to an office worker', async () => {
        const team = createTeam()

        await renderApp(team, { member: team.officeWorker, url: '/import' })

        expect(screen.getByText('Not available for your role')).toBeVisible()
    })

    it('says that it needs a connection', async () => {
        const { app } = await openImport()

        await app.updateSettings({ isOnline: false })

        expect(screen.getByText(/needs a connection/)).toBeVisible()
    })

    it('refuses an oversized file without uploading it', async () => {
        const { team, app } = await openImport()
        app.controls.setNextDocument(
            'tools.csv',
            new Uint8Array(MAX_IMPORT_BYTES + 1),
        )

        await app.pressButton('Choose file')

        expect(screen.getByText(/larger than 10 MB/)).toBeVisible()
        expect(team.server.listRequests('POST /imports/preview')).toEqual([])
    })

    it('names the row that the server could not read', async () => {
        const { team, app } = await openImport()
        team.server.failRequests('POST /imports/preview', {
            code: 'invalid_input',
            reason: 'malformed_quote',
            rowNumber: 14,
        })

        await app.pressButton('Choose file')

        expect(screen.getByText(/Row 14 has a quotation mark/)).toBeVisible()
    })
})

describe('the columns step', () => {
    it('shows sample values', async () => {
        await openColumns()

        expect(screen.getByText('Drill · Saw')).toBeOnTheScreen()
    })

    it('names the columns that are not imported', async () => {
        await openColumns()

        expect(screen.getByText('Code')).toBeVisible()
    })

    it('cannot continue without a name column', async () => {
        await openColumns({ columnMapping: { ...MAPPING, name: null } })

        expect(screen.getByRole('button', { name: 'Continue' })).toBeDisabled()
    })

    it('reads the file again without a header', async () => {
        const { team, app } = await openColumns()

        await app.pressButton('Column headings: Row 1')
        await app.selectOption(/No headings/)

        expect(
            getLastFormField(team, 'POST /imports/preview', 'headerRowNumber'),
        ).toBe('0')
    })

    it('passes a corrected mapping to the import', async () => {
        const { team, app } = await openColumns()

        await app.pressButton('Serial number: No column')
        await app.selectOption(/Code/)
        await app.pressButton('Continue')
        await app.pressButton('Import 1 item')

        expect(
            JSON.parse(
                getLastFormField(team, 'POST /imports', 'columnMapping'),
            ),
        ).toEqual({ ...MAPPING, serial: 2 })
    })
})

describe('the review step', () => {
    it('gives the number and reason of an invalid row', async () => {
        const { app } = await openReview()

        await app.pressButton('Invalid: 1')

        expect(screen.getByText('Row 7')).toBeOnTheScreen()
        expect(screen.getByText('The name is missing.')).toBeOnTheScreen()
    })

    it('names the sites that will be created', async () => {
        await openReview()

        expect(screen.getByText('Depot')).toBeOnTheScreen()
    })

    it('sends the site for rows without one', async () => {
        const { team, app } = await openReview()

        await app.pressButton('Import 1 item')

        expect(getLastFormField(team, 'POST /imports', 'siteId')).toBe(
            team.site.id,
        )
    })

    it('allows a retry after a failed import', async () => {
        const { team, app } = await openReview()
        team.server.failRequests(
            'POST /imports',
            { code: 'internal_error' },
            { count: 1 },
        )
        await app.pressButton('Import 1 item')

        await app.pressButton('Import 1 item')

        expect(screen.getByText('1 item imported')).toBeVisible()
    })
})

describe('a file without new rows', () => {
    const [, EXISTING_ROW, INVALID_ROW] = PREVIEW.rows

    it('cannot be imported', async () => {
        await openReview({ rows: [EXISTING_ROW, INVALID_ROW] })

        expect(screen.getByText('Nothing to import')).toBeVisible()
        expect(screen.queryByRole('button', { name: /^Import/ })).toBeNull()
    })

    it('leads to Inventory if every item has a tag', async () => {
        const { app } = await openReview({ rows: [EXISTING_ROW] })

        await app.pressButton('Done')

        expect(app.getPathname()).toBe('/inventory')
    })

    it('leads to tagging if an item has no tag', async () => {
        const { team, app } = await openReview({ rows: [EXISTING_ROW] })
        team.addItem({ name: 'Saw', tagUid: null })
        await app.runControl(() => app.controls.setForeground(false))
        await app.runControl(() => app.controls.setForeground(true))

        await app.pressButton('Start tagging')

        expect(app.getPathname()).toBe('/tagging')
    })

    it('leads to another file if every row is invalid', async () => {
        const { app } = await openReview({ rows: [INVALID_ROW] })
        app.controls.setNextDocument('corrected.csv', 'Tool,Location,Code')

        await app.pressButton('Change file')

        expect(screen.getByText('corrected.csv')).toBeVisible()
    })
})

describe('navigation during the review', () => {
    it.each([
        ['the iOS back gesture', () => router.dismiss()],
        ['Android back', () => DeviceEventEmitter.emit('hardwareBackPress')],
    ])('returns to the columns on %s', async (_description, navigateBack) => {
        const { app } = await openReview()

        await app.runControl(navigateBack)

        expect(screen.getByText('Check the columns')).toBeVisible()
    })

    it('leaves the import for a launcher shortcut', async () => {
        const { app } = await openReview()

        await app.runControl(() => app.controls.openShortcut('/my-tools'))

        expect(app.getPathname()).toBe('/my-tools')
    })
})

describe('an import whose screen was closed', () => {
    async function closeDuringImport({ team, app }) {
        const resumeRequests = team.server.pauseRequests('POST /imports')
        await app.pressButton('Import 1 item')
        await app.pressButton('Close')
        await app.runControl(resumeRequests)
    }

    it('reports its result', async () => {
        await closeDuringImport(await openReview())

        expect(screen.getByText('1 item imported')).toBeOnTheScreen()
    })

    it('reports its failure', async () => {
        const { team, app } = await openReview()
        team.server.failRequests('POST /imports', { code: 'unavailable' })

        await closeDuringImport({ team, app })

        expect(screen.getByText(/^The import failed/)).toBeOnTheScreen()
    })
})

describe('the result', () => {
    it('leads to tagging the imported items', async () => {
        const { app } = await openReview()
        await app.pressButton('Import 1 item')

        await app.pressButton('Start tagging')

        expect(screen.getByRole('heading', { name: 'Drill' })).toBeVisible()
    })
})
