// Hermes has no Intl.supportedValuesOf and rejects some valid names, so this module uses no Intl.
import { buildSortKey, isSearchMatch } from '@tapcrib/domain'
import rawTimeZones from '@vvo/tzdb/raw-time-zones.json'
import { minutesInHour } from 'date-fns/constants'
import { joinParts } from '../../utils/joinParts'
import { sortByKey } from '../../utils/sortByKey'

const MAX_CITY_COUNT = 2
const ZONE_BY_NAME = new Map(rawTimeZones.map((zone) => [zone.name, zone]))

interface TimeZoneOption {
    /** The IANA name. */
    name: string
    label: string
    /** The offset outside daylight-saving time, and the largest cities. */
    description: string
    searchText: string
}

/** Returns the city of the IANA name `timeZone`, such as "New York". */
export function getTimeZoneLabel(timeZone: string): string {
    return timeZone.slice(timeZone.lastIndexOf('/') + 1).replaceAll('_', ' ')
}

/** Returns the zones that match `search`, sorted by label with `currentTimeZone` first. */
export function searchTimeZones(
    currentTimeZone: string,
    search: string,
): TimeZoneOption[] {
    const sortedNames = sortByKey(
        ['UTC', ...rawTimeZones.map(({ name }) => name)],
        (name) => buildSortKey(getTimeZoneLabel(name)),
    )
    return [...new Set([currentTimeZone, ...sortedNames])]
        .map(buildOption)
        .filter(({ searchText }) => isSearchMatch(searchText, search))
}

/** `name` can be an alias that the list lacks, because it comes from a phone. */
function buildOption(name: string): TimeZoneOption {
    const label = getTimeZoneLabel(name)
    const zone = ZONE_BY_NAME.get(name)
    if (!zone) {
        return { name, label, description: '', searchText: `${name} ${label}` }
    }
    const description = joinParts([
        formatUtcOffset(zone.rawOffsetInMinutes),
        zone.mainCities
            .filter((city) => city !== label)
            .slice(0, MAX_CITY_COUNT)
            .join(', '),
    ])
    const searchText = [
        name,
        label,
        description,
        zone.countryName,
        zone.alternativeName,
        zone.abbreviation,
        ...zone.mainCities,
    ].join(' ')
    return { name, label, description, searchText }
}

function formatUtcOffset(offsetMinutes: number): string {
    const sign = offsetMinutes < 0 ? '-' : '+'
    const minuteCount = Math.abs(offsetMinutes)
    const digits = [
        Math.floor(minuteCount / minutesInHour),
        minuteCount % minutesInHour,
    ].map((value) => String(value).padStart(2, '0'))
    return `UTC${sign}${digits.join(':')}`
}
