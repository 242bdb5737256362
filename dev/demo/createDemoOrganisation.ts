import type { ApiServer } from '../api-client'
import { createCalendar, FIRST_DAY } from './calendar'
import { uploadPhotos } from './photos/uploadPhotos'
import { planHistory } from './planHistory'
import { submitHistory } from './submitHistory'
import { createTeam, type Team } from './team'

interface DemoOptions {
    now: Date
    timeZone: string
    setServerTime: (time: Date) => void
}

/** Creates the organisation and its history up to `now` through the API of `server`. */
export async function createDemoOrganisation(
    server: ApiServer,
    { now, timeZone, setServerTime }: DemoOptions,
): Promise<Team> {
    const calendar = createCalendar(now, timeZone)
    // Everyone signs in on the first day, which leaves today's sign-in limits unused.
    setServerTime(calendar.getInstant(FIRST_DAY, '06:45'))
    const team = await createTeam(server, timeZone)
    const pastActions = planHistory(team, calendar).filter(
        ({ action }) => action.at <= now.toISOString(),
    )
    await submitHistory(pastActions, setServerTime)
    await uploadPhotos(pastActions)
    return team
}
