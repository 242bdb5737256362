import { useWindowDimensions } from 'react-native'

const MIN_REGULAR_HEIGHT = 700

/** Returns true on a small phone or with large system text, where images must shrink to fit the text. */
export function useIsShort(): boolean {
    const { height, fontScale } = useWindowDimensions()
    return height / fontScale < MIN_REGULAR_HEIGHT
}
