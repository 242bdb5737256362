import { useEffect, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { Pressable, StyleSheet, View } from 'react-native'
import {
    Gesture,
    GestureDetector,
    GestureHandlerRootView,
} from 'react-native-gesture-handler'
import { KeyboardAvoidingView } from 'react-native-keyboard-controller'
import Animated, {
    useAnimatedStyle,
    useSharedValue,
    withTiming,
} from 'react-native-reanimated'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { useAnnouncement } from '../../hooks/useAnnouncement'
import { useIsKeyboardVisible } from '../../hooks/useIsKeyboardVisible'
import { useIsShort } from '../../hooks/useIsShort'
import { PAGE_MARGIN, RADIUS, useAppTheme } from '../../theme/theme'
import { AppText } from '../AppText'

const ENTER_DISTANCE = 120
const DISMISS_DISTANCE = 80
const SLIDE_TIMING = { duration: 160 }

export interface SheetContentProps {
    readonly title: string
    readonly subtitle?: string
    /** An `ActionBar`. */
    readonly footer?: ReactNode
    /** Content that can overflow must be a scroll view or a list. */
    readonly children?: ReactNode
}

interface SheetFrameProps extends SheetContentProps {
    readonly onDismiss: () => void
}

/** A bottom sheet that a press on the backdrop or a downward drag dismisses. */
export function SheetFrame({
    title,
    subtitle,
    footer,
    onDismiss,
    children,
}: SheetFrameProps): ReactNode {
    const { t } = useTranslation()
    const { colors } = useAppTheme()
    const insets = useSafeAreaInsets()
    const isShort = useIsShort()
    // Above the keyboard, a short screen only has room for a field and the footer.
    const isTitleHidden = useIsKeyboardVisible() && isShort
    const offset = useSharedValue(ENTER_DISTANCE)
    const slideStyle = useAnimatedStyle(() => ({
        transform: [{ translateY: offset.get() }],
    }))

    // VoiceOver focuses the backdrop first, which does not name the sheet.
    useAnnouncement(title)

    useEffect(() => {
        offset.set(withTiming(0, SLIDE_TIMING))
    }, [offset])

    const dragGesture = Gesture.Pan()
        .runOnJS(true)
        .onUpdate(({ translationY }) => {
            offset.set(Math.max(translationY, 0))
        })
        .onEnd(({ translationY }) => {
            offset.set(withTiming(0, SLIDE_TIMING))
            if (translationY > DISMISS_DISTANCE) {
                onDismiss()
            }
        })

    return (
        <GestureHandlerRootView>
            <KeyboardAvoidingView
                behavior="padding"
                keyboardVerticalOffset={-insets.bottom}
                style={[styles.fill, { backgroundColor: colors.backdrop }]}
            >
                <Pressable
                    role="button"
                    aria-label={t('common.close')}
                    onPress={onDismiss}
                    style={[styles.fill, { minHeight: insets.top + 8 }]}
                />
                <Animated.View
                    onAccessibilityEscape={onDismiss}
                    style={[
                        styles.sheet,
                        {
                            backgroundColor: colors.elevation.level1,
                            paddingBottom: insets.bottom,
                        },
                        slideStyle,
                    ]}
                >
                    <GestureDetector gesture={dragGesture}>
                        <View style={styles.heading} collapsable={false}>
                            <View
                                style={[
                                    styles.handle,
                                    { backgroundColor: colors.outline },
                                ]}
                            />
                            <View style={isTitleHidden && styles.hidden}>
                                <AppText
                                    variant="headlineSmall"
                                    role="heading"
                                    maxFontSizeMultiplier={1.3}
                                >
                                    {title}
                                </AppText>
                                {subtitle !== undefined && (
                                    <AppText
                                        variant="bodyMedium"
                                        tone="muted"
                                        numberOfLines={2}
                                        maxFontSizeMultiplier={1.3}
                                    >
                                        {subtitle}
                                    </AppText>
                                )}
                            </View>
                        </View>
                    </GestureDetector>
                    <View style={styles.body}>{children}</View>
                    {footer}
                </Animated.View>
            </KeyboardAvoidingView>
        </GestureHandlerRootView>
    )
}

const styles = StyleSheet.create({
    fill: { flex: 1 },
    sheet: {
        flexShrink: 1,
        borderTopLeftRadius: RADIUS.sheet,
        borderTopRightRadius: RADIUS.sheet,
    },
    heading: { paddingHorizontal: PAGE_MARGIN, paddingBottom: 8 },
    handle: {
        width: 32,
        height: 4,
        borderRadius: 2,
        alignSelf: 'center',
        marginTop: 12,
        marginBottom: 16,
    },
    hidden: { display: 'none' },
    body: { flexShrink: 1, paddingBottom: 4 },
})
