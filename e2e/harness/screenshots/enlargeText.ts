import type { Page } from '@playwright/test'

const FONT_SCALE = 1.3

/**
 * Scales the font size and line height of the rendered text, as a phone's text size setting does.
 * Icons keep their size, and `maxFontSizeMultiplier` is ignored.
 */
export async function enlargeText(page: Page): Promise<() => Promise<void>> {
    const animations = await page.evaluateHandle(async (fontScale) => {
        window.previewPhone.setFontScale(fontScale)
        await new Promise(requestAnimationFrame)

        // react-native-web sets `dir` on each outermost Text and on each TextInput.
        const elements = document.querySelectorAll(
            '[dir="auto"], [dir="auto"] span, input, textarea',
        )

        function scaleLength(length: string): string {
            return length.endsWith('px')
                ? `${parseFloat(length) * fontScale}px`
                : length
        }

        // All sizes are read first, because nested text inherits them.
        const measurements = [...elements].map((element) => {
            const { fontFamily, fontSize, lineHeight } =
                getComputedStyle(element)
            return { element, fontFamily, fontSize, lineHeight }
        })
        // A finished animation overrides a style without changing the attribute that React manages.
        return measurements
            .filter(
                ({ fontFamily }) => !fontFamily.includes('MaterialDesignIcons'),
            )
            .map(({ element, fontSize, lineHeight }) =>
                element.animate(
                    {
                        fontSize: scaleLength(fontSize),
                        lineHeight: scaleLength(lineHeight),
                    },
                    { fill: 'forwards' },
                ),
            )
    }, FONT_SCALE)

    return () =>
        animations.evaluate((list) => {
            window.previewPhone.setFontScale(1)
            for (const animation of list) {
                animation.cancel()
            }
        })
}
