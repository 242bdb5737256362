import type { IsoDate } from '@tapcrib/domain'
import {
    and,
    eq,
    like,
    or,
    sql,
    type Column,
    type SQL,
    type SQLWrapper,
} from 'drizzle-orm'
import { getEndOfDay, getStartOfDay } from '../timeZones'

/** Matches rows in which any of `columns` equals `value`, or all rows if `value` is undefined. */
export function matchValue(
    value: string | undefined,
    ...columns: SQLWrapper[]
): SQL | undefined {
    return value === undefined
        ? undefined
        : or(...columns.map((column) => eq(column, value)))
}

/** Like `inArray`, but with one array parameter, so that any number of ids fits. */
export function matchIds(column: Column, ids: string[]): SQL {
    return ids.length > 0 ? sql`${column} = any(${sql.param(ids)})` : sql`false`
}

/** Like `matchIds`, for a prepared statement that receives the array in a placeholder. */
export function matchAny(column: Column, placeholderName: string): SQL {
    return sql`${column} = any(${sql.placeholder(placeholderName)})`
}

/** Matches rows in which `column` contains `text`. Wildcards in `text` are literal. */
export function matchSubstring(column: Column, text: string): SQL {
    return like(column, `%${text.replace(/[\\%_]/g, '\\$&')}%`)
}

/** Matches rows whose timestamp `column` is on a day from `fromDate` to `toDate` in `timeZone`. */
export function matchDateRange(
    column: Column,
    { fromDate, toDate }: { fromDate?: IsoDate; toDate?: IsoDate },
    timeZone: string,
): SQL | undefined {
    return and(
        fromDate
            ? sql`${column} >= ${getStartOfDay(fromDate, timeZone)}`
            : undefined,
        toDate ? sql`${column} <= ${getEndOfDay(toDate, timeZone)}` : undefined,
    )
}
