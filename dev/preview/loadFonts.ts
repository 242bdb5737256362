import robotoRegularUrl from '@fontsource/roboto/files/roboto-latin-400-normal.woff2'
import robotoMediumUrl from '@fontsource/roboto/files/roboto-latin-500-normal.woff2'
import robotoBoldUrl from '@fontsource/roboto/files/roboto-latin-700-normal.woff2'
import robotoExtendedRegularUrl from '@fontsource/roboto/files/roboto-latin-ext-400-normal.woff2'
import robotoExtendedMediumUrl from '@fontsource/roboto/files/roboto-latin-ext-500-normal.woff2'
import robotoExtendedBoldUrl from '@fontsource/roboto/files/roboto-latin-ext-700-normal.woff2'
import iconFontUrl from '@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf'

const LATIN_EXTENDED_RANGE = 'U+100-24F, U+1E00-1EFF'

const ROBOTO_FILES = [
    {
        weight: '400',
        url: robotoRegularUrl,
        extendedUrl: robotoExtendedRegularUrl,
    },
    {
        weight: '500',
        url: robotoMediumUrl,
        extendedUrl: robotoExtendedMediumUrl,
    },
    { weight: '700', url: robotoBoldUrl, extendedUrl: robotoExtendedBoldUrl },
]

/** Loads the fonts that an Android build has, so that text measures the same on any machine. */
export async function loadFonts(): Promise<void> {
    const fontFaces = [
        new FontFace('MaterialDesignIcons', `url("${iconFontUrl}")`),
        ...ROBOTO_FILES.flatMap(({ weight, url, extendedUrl }) => [
            new FontFace('Roboto', `url("${url}")`, { weight }),
            new FontFace('Roboto', `url("${extendedUrl}")`, {
                weight,
                unicodeRange: LATIN_EXTENDED_RANGE,
            }),
        ]),
    ]
    for (const fontFace of fontFaces) {
        document.fonts.add(fontFace)
    }
    await Promise.all(fontFaces.map((fontFace) => fontFace.load()))
}
