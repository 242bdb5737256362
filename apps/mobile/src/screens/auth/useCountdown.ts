import { differenceInSeconds } from 'date-fns/differenceInSeconds'
import { useEffect, useState } from 'react'
import { useServices } from '../../context/ServicesContext'

interface Countdown {
    remainingSeconds: number
    restartCountdown: () => void
}

export function useCountdown(durationSeconds: number): Countdown {
    const { clock } = useServices()
    const [remainingSeconds, setRemainingSeconds] = useState(durationSeconds)
    const isRunning = remainingSeconds > 0

    useEffect(() => {
        if (!isRunning) {
            return undefined
        }
        // Timers pause in the background, so the ticks cannot be counted.
        const startTime = clock.getNow()
        const timer = setInterval(() => {
            const elapsedSeconds = differenceInSeconds(
                clock.getNow(),
                startTime,
                { roundingMethod: 'round' },
            )
            setRemainingSeconds(Math.max(durationSeconds - elapsedSeconds, 0))
        }, 1000)
        return () => {
            clearInterval(timer)
        }
    }, [clock, durationSeconds, isRunning])

    return {
        remainingSeconds,
        restartCountdown: () => {
            setRemainingSeconds(durationSeconds)
        },
    }
}
