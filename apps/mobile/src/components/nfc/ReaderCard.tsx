import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { ProgressBar } from 'react-native-paper'
import { useServices } from '../../context/ServicesContext'
import { useAnnouncement } from '../../hooks/useAnnouncement'
import { useIsNarrow } from '../../hooks/useIsNarrow'
import type { TagReader } from '../../hooks/useTagReader'
import { RADIUS, useAppTheme } from '../../theme/theme'
import { AppIcon } from '../AppIcon'
import { AppText } from '../AppText'
import { OptionalPressable } from '../controls/OptionalPressable'
import { ReadProblemNotice } from './ReadProblemNotice'

interface ReaderCardProps {
    readonly headline: string
    readonly reader: TagReader
    /** From 0 to 1, if the number of tags is known. */
    readonly progress?: number
}

/** The progress and state of a continuous scan. A press resumes a reader that has stopped. */
export function ReaderCard({
    headline,
    reader,
    progress,
}: ReaderCardProps): ReactNode {
    const { t } = useTranslation()
    const { colors } = useAppTheme()
    const { nfc } = useServices()
    const isNarrow = useIsNarrow()
    const state = getReaderState(reader)
    const [backgroundColor, color] =
        state === 'listening'
            ? [colors.primary, colors.onPrimary]
            : [colors.secondaryContainer, colors.onSecondaryContainer]
    const pressHandlers = {
        paused: reader.startReading,
        disabled: () => void nfc.openSettings(),
        listening: undefined,
        unsupported: undefined,
    }
    const onPress = pressHandlers[state]

    useAnnouncement(headline)

    return (
        <>
            <OptionalPressable
                aria-live="polite"
                onPress={onPress}
                style={[styles.card, { backgroundColor }]}
            >
                <AppIcon
                    name={
                        state === 'listening' || state === 'paused'
                            ? 'cellphone-nfc'
                            : 'cellphone-nfc-off'
                    }
                    size={isNarrow ? 32 : 44}
                    color={color}
                />
                <View style={styles.texts}>
                    <AppText
                        variant={isNarrow ? 'titleLarge' : 'headlineSmall'}
                        maxFontSizeMultiplier={1.3}
                        style={{ color }}
                    >
                        {headline}
                    </AppText>
                    <AppText
                        variant="bodyMedium"
                        maxFontSizeMultiplier={1.5}
                        style={{ color }}
                    >
                        {t(`scan.readerStates.${state}`)}
                    </AppText>
                    {progress !== undefined && (
                        <View aria-hidden>
                            <ProgressBar
                                animatedValue={progress}
                                color={color}
                                style={styles.progress}
                            />
                        </View>
                    )}
                </View>
            </OptionalPressable>
            {/* iOS ends every session after a minute, which the card shows as paused. */}
            {reader.problem !== 'timeout' && (
                <ReadProblemNotice problem={reader.problem} />
            )}
        </>
    )
}

function getReaderState({
    availability,
    isListening,
}: TagReader): 'listening' | 'paused' | 'disabled' | 'unsupported' {
    if (availability === 'disabled' || availability === 'unsupported') {
        return availability
    }
    return isListening || availability === null ? 'listening' : 'paused'
}

const styles = StyleSheet.create({
    card: {
        padding: 16,
        minHeight: 92,
        borderRadius: RADIUS.card,
        flexDirection: 'row',
        alignItems: 'center',
        gap: 16,
    },
    texts: { flex: 1 },
    progress: {
        marginTop: 8,
        borderRadius: 2,
        backgroundColor: 'rgba(0, 0, 0, 0.2)',
    },
})
