import {
    getMaterialColors,
    isDynamicColorAvailable,
    type MaterialColors,
} from '@expo/ui/jetpack-compose'
import type { AppearanceService } from '../system'

/** The error roles are absent, because red keeps its meaning with every wallpaper. */
const DYNAMIC_COLOR_ROLES = [
    'primary',
    'onPrimary',
    'primaryContainer',
    'onPrimaryContainer',
    'secondary',
    'onSecondary',
    'secondaryContainer',
    'onSecondaryContainer',
    'tertiary',
    'onTertiary',
    'tertiaryContainer',
    'onTertiaryContainer',
    'background',
    'onBackground',
    'surface',
    'onSurface',
    'surfaceVariant',
    'onSurfaceVariant',
    'outline',
    'outlineVariant',
    'inverseSurface',
    'inverseOnSurface',
    'inversePrimary',
] as const

export const getSystemColors: AppearanceService['getSystemColors'] = (
    scheme,
) => {
    // Before Android 12, getMaterialColors returns Material's purple baseline.
    if (!isDynamicColorAvailable) {
        return null
    }
    const palette = getMaterialColors({ scheme })

    function getOpaqueColor(role: keyof MaterialColors): string {
        return palette[role].slice(0, '#RRGGBB'.length)
    }

    return {
        ...Object.fromEntries(
            DYNAMIC_COLOR_ROLES.map((role) => [role, getOpaqueColor(role)]),
        ),
        elevation: {
            level0: 'transparent',
            level1: getOpaqueColor('surfaceContainerLow'),
            level2: getOpaqueColor('surfaceContainer'),
            level3: getOpaqueColor('surfaceContainerHigh'),
            level4: getOpaqueColor('surfaceContainerHighest'),
            level5: getOpaqueColor('surfaceContainerHighest'),
        },
    }
}
