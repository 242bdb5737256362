import { mkdir, writeFile } from 'node:fs/promises'
import path from 'node:path'
import { setTimeout as sleep } from 'node:timers/promises'
import { expect, test } from '@playwright/test'
import type { Phone } from '../Phone'
import {
    getScreenshotPath,
    SCREENSHOT_ANNOTATION,
    type Screenshot,
} from './screenshotFiles'
import { getSelectedVariants } from './variants'

const FRAME_INTERVAL_MS = 80
/** A progress indicator never stops moving. */
const MAX_FRAME_COUNT = 6

/** Opens the overflow menu in each variant, because it closes when the window's dimensions change. */
export function captureMenu(phone: Phone, name: string): Promise<void> {
    return captureScreen(phone, name, async () => {
        const menuItem = phone.getByRole('menuitem').first()
        await phone.page.keyboard.press('Escape')
        await menuItem.waitFor({ state: 'hidden' })
        await phone.pressButton(/^(More actions|Weitere Aktionen)$/)
        await expect(menuItem).toBeFocused()
        await menuItem.blur()
    })
}

/** Saves the current screen in each variant, after `prepareScreen`. The spec file's name is the area. */
export async function captureScreen(
    phone: Phone,
    name: string,
    prepareScreen?: () => Promise<void>,
): Promise<void> {
    const { file, annotations } = test.info()
    const area = path.basename(file, '.spec.ts')

    for (const [variant, applyVariant] of getSelectedVariants()) {
        const revertVariant = await applyVariant(phone)
        await prepareScreen?.()
        // A phone has no hover state.
        await phone.page.mouse.move(-1, -1)
        const image = await captureStableFrame(phone)
        await revertVariant()

        const screenshot: Screenshot = { area, variant, name }
        const outputPath = getScreenshotPath(screenshot)
        await mkdir(path.dirname(outputPath), { recursive: true })
        await writeFile(outputPath, image)
        annotations.push({
            type: SCREENSHOT_ANNOTATION,
            description: JSON.stringify(screenshot),
        })
    }
}

async function captureStableFrame({ page, network }: Phone): Promise<Buffer> {
    await network.waitUntilIdle()
    let frame = await page.screenshot()
    for (let frameCount = 1; frameCount < MAX_FRAME_COUNT; frameCount++) {
        await sleep(FRAME_INTERVAL_MS)
        const previousFrame = frame
        frame = await page.screenshot()
        if (frame.equals(previousFrame)) {
            break
        }
    }
    return frame
}
