import { useEffect, useState } from 'react'

interface Countdown {
    remainingSeconds: number
    restartCountdown: () => void
}

export function useCountdown(durationSeconds: number): Countdown {
    const [remainingSeconds, setRemainingSeconds] = useState(durationSeconds)
    const isRunning = remainingSeconds > 0

    useEffect(() => {
        if (!isRunning) {
            return undefined
        }
        const timer = setInterval(() => {
            setRemainingSeconds((seconds) => Math.max(seconds - 1, 0))
        }, 1000)
        return () => {
            clearInterval(timer)
        }
    }, [isRunning])

    return {
        remainingSeconds,
        restartCountdown: () => {
            setRemainingSeconds(durationSeconds)
        },
    }
}
