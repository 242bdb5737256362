import { useNavigation } from 'expo-router'
import { useEffect, useState } from 'react'

interface Disclosure {
    isOpen: boolean
    onOpen: () => void
    onClose: () => void
}

/** Holds the open state of a sheet, menu or dialog. */
export function useDisclosure(): Disclosure {
    const [isOpen, setIsOpen] = useState(false)
    const navigation = useNavigation()

    // A tapped tag can open another screen, which the overlay would cover.
    useEffect(
        () =>
            navigation.addListener('blur', () => {
                setIsOpen(false)
            }),
        [navigation],
    )

    return {
        isOpen,
        onOpen: () => {
            setIsOpen(true)
        },
        onClose: () => {
            setIsOpen(false)
        },
    }
}
