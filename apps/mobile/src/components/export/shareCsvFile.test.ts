import { shareCsvFile } from './shareCsvFile'

const HEADER = '\uFEFFName,Length\r\n'

/** Exports one page for each array in `pages`. A page that is an `Error` rejects. */
function startExport(pages, options = {}) {
    const file = {
        appendText: jest.fn(),
        openShareSheet: jest.fn(),
        deleteFile: jest.fn(),
    }
    const result = shareCsvFile(file, {
        columns: [
            ['Name', (name) => name],
            ['Length', (name) => name.length],
        ],
        language: 'en',
        signal: new AbortController().signal,
        onProgress: jest.fn(),
        loadPage: async (cursor = '0') => {
            const index = Number(cursor)
            if (pages[index] instanceof Error) {
                throw pages[index]
            }
            return {
                rows: pages[index],
                nextCursor: index + 1 < pages.length ? String(index + 1) : null,
                totalCount: index === 0 ? pages.flat().length : undefined,
            }
        },
        ...options,
    })
    return { file, result }
}

async function exportChunks(pages, options = {}) {
    const { file, result } = startExport(pages, options)
    await result
    return file.appendText.mock.calls.flat()
}

it('appends the header once and one chunk for each page', async () => {
    const chunks = await exportChunks([['Saw', 'Axe'], ['Drill']])

    expect(chunks).toEqual([HEADER, 'Saw,3\r\nAxe,3\r\n', 'Drill,5\r\n'])
})

it('writes no blank line for an empty page', async () => {
    const chunks = await exportChunks([[]])

    expect(chunks.join('')).toBe(HEADER)
})

it('separates cells with a semicolon in German', async () => {
    const [, line] = await exportChunks([['1;2']], { language: 'de' })

    expect(line).toBe('"1;2";3\r\n')
})

it('escapes a formula that spans several lines', async () => {
    const [, line] = await exportChunks([['=1\n+2']])

    expect(line).toBe(`"'=1\n+2",5\r\n`)
})

it('reports progress after each page', async () => {
    const onProgress = jest.fn()

    await exportChunks([['Saw', 'Axe'], ['Drill']], { onProgress })

    expect(onProgress.mock.calls.flat()).toEqual([
        { rowCount: 2, totalCount: 3 },
        { rowCount: 3, totalCount: 3 },
    ])
})

it('keeps the file after sharing it', async () => {
    const { file, result } = startExport([['Saw']])

    await result

    expect(file.openShareSheet).toHaveBeenCalledTimes(1)
    expect(file.deleteFile).not.toHaveBeenCalled()
})

it('deletes the file and shares nothing if a later page fails', async () => {
    const { file, result } = startExport([['Saw'], new Error('offline')])

    await expect(result).rejects.toThrow('offline')

    expect(file.deleteFile).toHaveBeenCalledTimes(1)
    expect(file.openShareSheet).not.toHaveBeenCalled()
})

it('deletes the file and shares nothing after an abort on the last page', async () => {
    const controller = new AbortController()
    const { file, result } = startExport([['Saw']], {
        signal: controller.signal,
        onProgress: () => controller.abort(),
    })

    await expect(result).rejects.toThrow('aborted')

    expect(file.deleteFile).toHaveBeenCalledTimes(1)
    expect(file.openShareSheet).not.toHaveBeenCalled()
})
