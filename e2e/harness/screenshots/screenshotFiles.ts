import path from 'node:path'
import { REPOSITORY_DIRECTORY } from '@tapcrib/dev/environment'

const OUTPUT_DIRECTORY = path.join(REPOSITORY_DIRECTORY, 'screenshots')

/** The type of the test annotation that reports one `Screenshot` as JSON. */
export const SCREENSHOT_ANNOTATION = 'screenshot'

export interface Screenshot {
    area: string
    variant: string
    name: string
}

export function getScreenshotPath({ area, variant, name }: Screenshot): string {
    return path.join(OUTPUT_DIRECTORY, area, variant, `${name}.png`)
}

export function getSheetDirectory(area: string): string {
    return path.join(OUTPUT_DIRECTORY, area, 'sheets')
}
