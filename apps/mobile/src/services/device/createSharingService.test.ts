import { File } from 'expo-file-system'
import { shareAsync } from 'expo-sharing'
import { Share } from 'react-native'
import { createSharingService } from './createSharingService'

jest.mock('expo-crypto', () => jest.requireActual('node:crypto'))
jest.mock('expo-sharing', () => {
    let isSheetOpen = false
    return {
        shareAsync: jest.fn(async () => {
            if (isSheetOpen) {
                throw new Error('Another share request is being processed now.')
            }
            isSheetOpen = true
            await new Promise(setImmediate)
            isSheetOpen = false
        }),
    }
})

const sharing = createSharingService()

async function shareCsv(fileName, chunks) {
    const csvFile = await sharing.createCsvFile(fileName)
    for (const chunk of chunks) {
        await csvFile.appendText(chunk)
    }
    await csvFile.openShareSheet()
    const [uri] = jest.mocked(shareAsync).mock.lastCall
    return { csvFile, sharedFile: new File(uri) }
}

it('shares the chunks as one file', async () => {
    const { sharedFile } = await shareCsv('items.csv', ['Name\r\n', 'Säge\r\n'])

    expect(await sharedFile.text()).toBe('Name\r\nSäge\r\n')
})

it('keeps an earlier export with the same name', async () => {
    const { sharedFile } = await shareCsv('items.csv', ['first'])

    await shareCsv('items.csv', ['second'])

    expect(await sharedFile.text()).toBe('first')
})

it('replaces path characters in the file name', async () => {
    const { sharedFile } = await shareCsv('North/South#2.csv', [])

    expect(sharedFile.name).toBe('North-South-2.csv')
})

it('deletes the file', async () => {
    const { csvFile, sharedFile } = await shareCsv('items.csv', ['Name'])

    await csvFile.deleteFile()

    expect(sharedFile.exists).toBe(false)
})

it('deletes earlier exports when the app starts', async () => {
    const { sharedFile } = await shareCsv('items.csv', ['Name'])

    createSharingService()

    expect(sharedFile.exists).toBe(false)
})

it('does not reject while another share sheet is open', async () => {
    const csvFile = await sharing.createCsvFile('items.csv')

    const shares = Promise.all([
        csvFile.openShareSheet(),
        csvFile.openShareSheet(),
    ])

    await expect(shares).resolves.toHaveLength(2)
})

it('shares text as a message', async () => {
    const share = jest
        .spyOn(Share, 'share')
        .mockResolvedValue({ action: 'sharedAction' })

    await sharing.shareText('Join with ABCD2345')

    expect(share).toHaveBeenCalledWith({ message: 'Join with ABCD2345' })
})
