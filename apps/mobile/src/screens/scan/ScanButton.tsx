import { useEffect, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { ActivityIndicator, TouchableRipple } from 'react-native-paper'
import Animated, {
    useAnimatedStyle,
    useReducedMotion,
    useSharedValue,
    withRepeat,
    withTiming,
} from 'react-native-reanimated'
import { AppIcon } from '../../components/AppIcon'
import { AppText } from '../../components/AppText'
import { useIsShort } from '../../hooks/useIsShort'
import { useAppTheme } from '../../theme/theme'

const PULSE_SCALE = 0.92
const PULSE_TIMING = { duration: 1100 }

const SIZES = {
    regular: {
        outerRing: 272,
        innerRing: 228,
        button: 184,
        icon: 72,
        label: 22,
    },
    short: { outerRing: 212, innerRing: 182, button: 152, icon: 56, label: 18 },
}

interface ScanButtonProps {
    readonly isListening: boolean
    readonly isLookingUp: boolean
    readonly onPress: () => void
}

export function ScanButton({
    isListening,
    isLookingUp,
    onPress,
}: ScanButtonProps): ReactNode {
    const { t } = useTranslation()
    const { colors } = useAppTheme()
    const sizes = useIsShort() ? SIZES.short : SIZES.regular
    const isPulsing = !useReducedMotion() && isListening
    const scale = useSharedValue(1)
    const pulseStyle = useAnimatedStyle(() => ({
        transform: [{ scale: scale.get() }],
    }))

    useEffect(() => {
        scale.set(1)
        if (isPulsing) {
            scale.set(
                withRepeat(withTiming(PULSE_SCALE, PULSE_TIMING), -1, true),
            )
        }
    }, [scale, isPulsing])

    return (
        <View style={styles.container}>
            <Animated.View
                style={[
                    styles.circle,
                    {
                        width: sizes.outerRing,
                        backgroundColor: colors.elevation.level1,
                    },
                    pulseStyle,
                ]}
            >
                <View
                    style={[
                        styles.circle,
                        {
                            width: sizes.innerRing,
                            backgroundColor: colors.secondaryContainer,
                        },
                    ]}
                />
            </Animated.View>
            <TouchableRipple
                borderless
                role="button"
                aria-busy={isLookingUp}
                onPress={onPress}
                style={[
                    styles.circle,
                    styles.button,
                    { width: sizes.button, backgroundColor: colors.primary },
                ]}
            >
                <>
                    {isLookingUp ? (
                        <ActivityIndicator
                            size={48}
                            color={colors.onPrimary}
                            style={{ height: sizes.icon }}
                        />
                    ) : (
                        <AppIcon
                            name="cellphone-nfc"
                            size={sizes.icon}
                            color={colors.onPrimary}
                        />
                    )}
                    <AppText
                        variant="titleLarge"
                        maxFontSizeMultiplier={1.1}
                        style={[
                            styles.label,
                            { fontSize: sizes.label, color: colors.onPrimary },
                        ]}
                    >
                        {t('scan.tapTag')}
                    </AppText>
                </>
            </TouchableRipple>
        </View>
    )
}

const styles = StyleSheet.create({
    container: { alignItems: 'center', justifyContent: 'center' },
    circle: {
        aspectRatio: 1,
        borderRadius: 999,
        alignItems: 'center',
        justifyContent: 'center',
    },
    button: { position: 'absolute' },
    label: { marginTop: 4, fontWeight: '500' },
})
