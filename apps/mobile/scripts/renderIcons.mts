import path from 'node:path'
import sharp from 'sharp'
import colors from '../assets/colors.json'

interface IconOptions {
    source: string
    sizePixels: number
    /** The drawing's share of the icon's width. */
    scale: number
    color: string
    accentColor?: string
    backgroundColor?: string
}

const ASSET_DIRECTORY = path.join(import.meta.dirname, '../assets')

const MARK = {
    source: 'mark',
    sizePixels: 1024,
    scale: 1,
    color: colors.onBrand,
}
/** Android's masks keep a central circle of 66/108 of the width. */
const ADAPTIVE_MARK = { ...MARK, scale: 0.56 }
const SHORTCUT = { sizePixels: 432, scale: 0.42, color: colors.brand }

const ICON_OPTIONS_BY_NAME: Record<string, IconOptions> = {
    icon: {
        ...MARK,
        scale: 0.9,
        accentColor: colors.accent,
        backgroundColor: colors.brand,
    },
    'adaptive-icon': { ...ADAPTIVE_MARK, accentColor: colors.accent },
    'monochrome-icon': ADAPTIVE_MARK,
    'notification-icon': { ...MARK, sizePixels: 96 },
    'splash-icon': { ...MARK, color: colors.light.primary },
    'splash-icon-dark': { ...MARK, color: colors.dark.primary },
    'shortcut-scan': { ...SHORTCUT, source: 'scan' },
    'shortcut-my-tools': { ...SHORTCUT, source: 'toolbox' },
}

async function writeIconFile(
    name: string,
    {
        source,
        sizePixels,
        scale,
        color,
        accentColor = color,
        backgroundColor,
    }: IconOptions,
): Promise<void> {
    const margin = Math.round((sizePixels * (1 - scale)) / 2)
    const stylesheet = `svg { color: ${color} } .accent { color: ${accentColor} }`
    const background = backgroundColor ?? 'transparent'
    await sharp(path.join(ASSET_DIRECTORY, 'source', `${source}.svg`), {
        svg: { stylesheet },
    })
        .resize(sizePixels - 2 * margin)
        // The App Store rejects an icon with an alpha channel.
        .flatten(backgroundColor ? { background } : false)
        .extend({
            top: margin,
            right: margin,
            bottom: margin,
            left: margin,
            background,
        })
        .png({ compressionLevel: 9 })
        .toFile(path.join(ASSET_DIRECTORY, `${name}.png`))
}

for (const [name, options] of Object.entries(ICON_OPTIONS_BY_NAME)) {
    await writeIconFile(name, options)
}
