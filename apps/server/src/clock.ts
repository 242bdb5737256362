/** The only source of business time. SQL never calls `now()`. */
export interface Clock {
    getNow: () => Date
}

export const systemClock: Clock = { getNow: () => new Date() }
