import sharp, { type OverlayOptions } from 'sharp'
import { getScreenshotPath, type Screenshot } from './screenshotFiles'

const GAP = 16
const LABEL_TOP = 12
const SCREEN_TOP = 40
const BACKGROUND_COLOR = '#c9cdd6'

/** Draws `screenshots`, which have equal sizes, side by side under their names. */
export async function writeContactSheet(
    outputPath: string,
    screenshots: Screenshot[],
): Promise<void> {
    const { width, height } = await sharp(
        getScreenshotPath(screenshots[0]),
    ).metadata()
    const layers = screenshots.flatMap(
        (screenshot, index): OverlayOptions[] => {
            const left = GAP + index * (width + GAP)
            const label = {
                text: escapeMarkup(screenshot.name),
                font: 'sans 16',
                width,
                rgba: true,
            }
            return [
                { input: { text: label }, left, top: LABEL_TOP },
                { input: getScreenshotPath(screenshot), left, top: SCREEN_TOP },
            ]
        },
    )
    await sharp({
        create: {
            width: GAP + screenshots.length * (width + GAP),
            height: SCREEN_TOP + height + GAP,
            channels: 3,
            background: BACKGROUND_COLOR,
        },
    })
        .composite(layers)
        .toFile(outputPath)
}

function escapeMarkup(text: string): string {
    return text.replaceAll('&', '&amp;').replaceAll('<', '&lt;')
}
