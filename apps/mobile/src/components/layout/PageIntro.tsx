import type { ReactNode } from 'react'
import { Image, StyleSheet, View } from 'react-native'
import logo from '../../../assets/icon.png'
import { useIsShort } from '../../hooks/useIsShort'
import { AppText } from '../AppText'

interface PageIntroProps {
    readonly title: string
    readonly text: string
    /** For a screen without a header. */
    readonly hasLogo?: boolean
}

/** The large heading of a sign-in or set-up screen. */
export function PageIntro({ title, text, hasLogo }: PageIntroProps): ReactNode {
    const logoStyle = useIsShort() ? styles.smallLogo : styles.logo

    return (
        <View style={styles.intro}>
            {hasLogo && <Image source={logo} style={logoStyle} aria-hidden />}
            <AppText
                variant={hasLogo ? 'displaySmall' : 'headlineMedium'}
                role="heading"
                maxFontSizeMultiplier={1.3}
            >
                {title}
            </AppText>
            <AppText variant="bodyLarge" tone="muted">
                {text}
            </AppText>
        </View>
    )
}

const styles = StyleSheet.create({
    intro: { gap: 8, paddingTop: 8, paddingBottom: 20 },
    logo: {
        width: 72,
        height: 72,
        borderRadius: 20,
        marginTop: 44,
        marginBottom: 20,
    },
    smallLogo: { width: 56, height: 56, borderRadius: 16, marginBottom: 4 },
})
