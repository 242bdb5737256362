import { mkdir, rm } from 'node:fs/promises'
import path from 'node:path'
import type { FullConfig, Reporter, Suite } from '@playwright/test/reporter'
import {
    getSheetDirectory,
    SCREENSHOT_ANNOTATION,
    type Screenshot,
} from './screenshotFiles'
import { writeContactSheet } from './writeContactSheet'

const MAX_SCREENS_PER_SHEET = 5

/** Replaces the contact sheets of each area with the screenshots of this run. */
export default class ContactSheetReporter implements Reporter {
    #suite?: Suite

    printsToStdio(): boolean {
        return false
    }

    onBegin(_config: FullConfig, suite: Suite): void {
        this.#suite = suite
    }

    async onEnd(): Promise<void> {
        const screenshots = (this.#suite?.allTests() ?? [])
            .flatMap(({ annotations }) => annotations)
            .filter(({ type }) => type === SCREENSHOT_ANNOTATION)
            .map(({ description }): Screenshot => JSON.parse(description))

        for (const areaScreenshots of groupScreenshots(screenshots, 'area')) {
            const directory = getSheetDirectory(areaScreenshots[0].area)
            await rm(directory, { recursive: true, force: true })
            await mkdir(directory)
            for (const group of groupScreenshots(areaScreenshots, 'variant')) {
                await writeSheets(directory, group)
            }
        }
    }
}

function groupScreenshots(
    screenshots: Screenshot[],
    key: keyof Screenshot,
): Screenshot[][] {
    const values = new Set(screenshots.map((screenshot) => screenshot[key]))
    return [...values].map((value) =>
        screenshots.filter((screenshot) => screenshot[key] === value),
    )
}

async function writeSheets(
    directory: string,
    screenshots: Screenshot[],
): Promise<void> {
    const sheetCount = Math.ceil(screenshots.length / MAX_SCREENS_PER_SHEET)
    const sheetSize = Math.ceil(screenshots.length / sheetCount)
    for (let index = 0; index < sheetCount; index++) {
        const outputPath = path.join(
            directory,
            `${screenshots[0].variant}-${index + 1}.png`,
        )
        await writeContactSheet(
            outputPath,
            screenshots.slice(index * sheetSize, (index + 1) * sheetSize),
        )
        console.log(outputPath)
    }
}
