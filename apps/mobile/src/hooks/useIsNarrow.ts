import { useWindowDimensions } from 'react-native'

const MIN_REGULAR_WIDTH = 350

/** Returns true on a small phone or with large system text, where side-by-side content must stack. */
export function useIsNarrow(): boolean {
    const { width, fontScale } = useWindowDimensions()
    return width / fontScale < MIN_REGULAR_WIDTH
}
