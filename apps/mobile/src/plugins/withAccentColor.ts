import {
    AndroidConfig,
    withAndroidColors,
    withAndroidColorsNight,
    withAndroidStyles,
    type ConfigPlugin,
    type Mod,
} from 'expo/config-plugins'

const COLOR_NAME = 'colorAccent'

/** Replaces Android's default teal in the date picker and the text selection handles. */
const withAccentColor: ConfigPlugin<{ light: string; dark: string }> = (
    config,
    { light, dark },
) => {
    const lightConfig = withAndroidColors(config, createColorMod(light))
    const darkConfig = withAndroidColorsNight(lightConfig, createColorMod(dark))
    return withAndroidStyles(darkConfig, (modConfig) => {
        modConfig.modResults = AndroidConfig.Styles.assignStylesValue(
            modConfig.modResults,
            {
                add: true,
                parent: AndroidConfig.Styles.getAppThemeGroup(),
                name: COLOR_NAME,
                value: `@color/${COLOR_NAME}`,
            },
        )
        return modConfig
    })
}

function createColorMod(
    value: string,
): Mod<AndroidConfig.Resources.ResourceXML> {
    return (modConfig) => {
        modConfig.modResults = AndroidConfig.Colors.assignColorValue(
            modConfig.modResults,
            { name: COLOR_NAME, value },
        )
        return modConfig
    }
}

export default withAccentColor
