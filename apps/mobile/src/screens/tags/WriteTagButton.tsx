import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { TextButton } from '../../components/controls/TextButton'
import { useDisclosure } from '../../hooks/useDisclosure'
import { WriteTagSheet } from './WriteTagSheet'

interface WriteTagButtonProps {
    readonly tagUid: string
}

/** Writes a tag from the item form. The link holds only the UID, so the item can be unsaved. */
export function WriteTagButton({ tagUid }: WriteTagButtonProps): ReactNode {
    const { t } = useTranslation()
    const sheet = useDisclosure()

    return (
        <View style={styles.button}>
            <TextButton
                icon="nfc-tap"
                label={t('tags.write.title')}
                onPress={sheet.onOpen}
            />
            {sheet.isOpen && (
                <WriteTagSheet tagUid={tagUid} onClose={sheet.onClose} />
            )}
        </View>
    )
}

const styles = StyleSheet.create({
    button: { alignSelf: 'flex-end', marginVertical: -12 },
})
