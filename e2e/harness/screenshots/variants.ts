import { PHONE_VIEWPORT, type Phone } from '../Phone'
import { enlargeText } from './enlargeText'

const SMALL_VIEWPORT = { width: 320, height: 640 }

/** Changes the running app, and returns a function that reverts the change. */
type ApplyVariant = (phone: Phone) => Promise<() => Promise<void>>

const VARIANTS: Record<string, ApplyVariant> = {
    light: async () => () => Promise.resolve(),

    dark: async ({ page }) => {
        await page.emulateMedia({ colorScheme: 'dark' })
        return () => page.emulateMedia({ colorScheme: 'light' })
    },

    'large-text': ({ page }) => enlargeText(page),

    // This variant is last, because its foreground event also starts a sync.
    german: async (phone) => {
        await phone.page.setViewportSize(SMALL_VIEWPORT)
        await phone.setLanguage('de')
        return async () => {
            await phone.page.setViewportSize(PHONE_VIEWPORT)
            await phone.setLanguage('en')
        }
    },
}

/** Returns the variants that `SCREENSHOT_VARIANTS` lists, or all of them. */
export function getSelectedVariants(): [string, ApplyVariant][] {
    const allNames = Object.keys(VARIANTS)
    const names = process.env.SCREENSHOT_VARIANTS?.split(',') ?? allNames
    return names.map((name) => {
        if (!allNames.includes(name)) {
            throw new RangeError(
                `SCREENSHOT_VARIANTS may list ${allNames.join(', ')}, received "${name}"`,
            )
        }
        return [name, VARIANTS[name]]
    })
}
