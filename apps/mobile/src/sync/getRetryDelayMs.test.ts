import { getRetryDelayMs } from './getRetryDelayMs'

it.each([
    [1, 2000],
    [2, 4000],
    [5, 32_000],
    [6, 60_000],
    [5000, 60_000],
])(
    'after %i failures spreads the delay over the upper half of %i ms',
    (failureCount, maxDelayMs) => {
        const delays = Array.from({ length: 50 }, () =>
            getRetryDelayMs(failureCount),
        )

        expect(Math.min(...delays)).toBeGreaterThanOrEqual(maxDelayMs / 2)
        expect(Math.max(...delays)).toBeLessThanOrEqual(maxDelayMs)
        expect(new Set(delays).size).toBeGreaterThan(1)
    },
)
