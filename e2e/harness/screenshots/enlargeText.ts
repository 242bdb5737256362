import type { Page } from '@playwright/test'

const FONT_SCALE = 1.3

/**
 * Scales the font size and line height of all text, as a phone's text size setting does.
 * Icons keep their size, and `maxFontSizeMultiplier` is ignored.
 */
export async function enlargeText(page: Page): Promise<() => Promise<void>> {
    const restoreHandle = await page.evaluateHandle(async (fontScale) => {
        const animationByElement = new Map<Element, Animation>()

        function scaleLength(length: string): string {
            return length.endsWith('px')
                ? `${parseFloat(length) * fontScale}px`
                : length
        }

        function scaleNewText(): void {
            // react-native-web sets `dir` on each outermost Text and on each TextInput.
            const elements = document.querySelectorAll(
                '[dir="auto"], [dir="auto"] span, input, textarea',
            )
            // All sizes are read first, because nested text inherits them.
            const measurements = [...elements]
                .filter((element) => !animationByElement.has(element))
                .map((element) => {
                    const { fontFamily, fontSize, lineHeight } =
                        getComputedStyle(element)
                    return { element, fontFamily, fontSize, lineHeight }
                })
                .filter(
                    ({ fontFamily }) =>
                        !fontFamily.includes('MaterialDesignIcons'),
                )
            for (const { element, fontSize, lineHeight } of measurements) {
                // A finished animation overrides a style without changing the attribute that React manages.
                const animation = element.animate(
                    {
                        fontSize: scaleLength(fontSize),
                        lineHeight: scaleLength(lineHeight),
                    },
                    { fill: 'forwards' },
                )
                animationByElement.set(element, animation)
            }
        }

        window.previewPhone.setFontScale(fontScale)
        await new Promise(requestAnimationFrame)
        scaleNewText()
        // A menu measures its text as soon as it opens.
        const observer = new MutationObserver(scaleNewText)
        observer.observe(document.body, { childList: true, subtree: true })

        return () => {
            observer.disconnect()
            window.previewPhone.setFontScale(1)
            for (const animation of animationByElement.values()) {
                animation.cancel()
            }
        }
    }, FONT_SCALE)

    return () => restoreHandle.evaluate((restoreText) => restoreText())
}
