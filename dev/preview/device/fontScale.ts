import { Dimensions } from 'react-native'

/**
 * Returns a function that changes the `fontScale` of `useWindowDimensions`, but not the size of text.
 * react-native-web has no setting for it, so this listener must be added before the app's.
 */
export function createFontScaleSetter(): (fontScale: number) => void {
    let currentFontScale = 1
    Dimensions.addEventListener('change', (dimensions) => {
        dimensions.window.fontScale = currentFontScale
    })
    return (fontScale) => {
        currentFontScale = fontScale
        visualViewport?.dispatchEvent(new Event('resize'))
    }
}
