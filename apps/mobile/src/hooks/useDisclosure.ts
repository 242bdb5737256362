import { useState } from 'react'

interface Disclosure {
    isOpen: boolean
    onOpen: () => void
    onClose: () => void
}

/** Holds the open state of a sheet, menu or dialog. */
export function useDisclosure(): Disclosure {
    const [isOpen, setIsOpen] = useState(false)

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
