import { useEffect, useState } from 'react'
import { useServices } from '../context/ServicesContext'
import type { NfcAvailability } from '../services/nfc'

/** Returns null until the first check completes. */
export function useNfcAvailability(): NfcAvailability | null {
    const { nfc } = useServices()
    const [availability, setAvailability] = useState<NfcAvailability | null>(
        null,
    )

    useEffect(() => {
        function checkAvailability(): void {
            void nfc.getAvailability().then(setAvailability)
        }
        checkAvailability()
        return nfc.onAvailabilityChange(checkAvailability)
    }, [nfc])

    return availability
}
