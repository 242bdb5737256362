import type { Page } from '@tapcrib/domain'
import { asc, desc, sql, type Column, type SQL } from 'drizzle-orm'
import * as yup from 'yup'
import { InvalidInputError } from './errors'

const counterField = yup.number().strict().integer().min(0).required()
export const revisionField = counterField.max(Number.MAX_SAFE_INTEGER)
export const ordinalField = counterField.max(2 ** 31 - 1)

export function encodeCursor(value: object): string {
    return Buffer.from(JSON.stringify(value)).toString('base64url')
}

export function decodeCursor<Value>(
    schema: yup.Schema<Value>,
    cursor: string,
): Value {
    try {
        return schema.validateSync(
            JSON.parse(Buffer.from(cursor, 'base64url').toString()),
        )
    } catch {
        throw new InvalidInputError({
            cursor: 'cursor must be a value that this route returned',
        })
    }
}

export interface Keyset<Key extends string> {
    orderBy: SQL[]
    /** Matches the rows that follow `cursor`, or all rows without a cursor. */
    matchAfter: (cursor: string | undefined) => SQL | undefined
    /** `rows` must be selected with `limit + 1`. The extra row shows that another page exists. */
    buildPage: <Row extends Record<Key, unknown>, Output>(
        rows: Row[],
        limit: number,
        mapRow: (row: Row) => Output,
    ) => Page<Output>
}

/** Defines keyset pagination. `keys` maps each sort property of a row, in order, to its column and cursor schema. */
export function defineKeyset<Key extends string>(
    direction: 'asc' | 'desc',
    keys: Record<Key, [Column, yup.Schema]>,
): Keyset<Key> {
    const names = Object.keys(keys) as Key[]
    const columns = names.map((name) => keys[name][0])
    const cursorSchema = yup.object(
        Object.fromEntries(names.map((name) => [name, keys[name][1]])),
    )
    return {
        orderBy: columns.map(direction === 'asc' ? asc : desc),
        matchAfter(cursor) {
            if (!cursor) {
                return undefined
            }
            const lastRow = decodeCursor<Record<string, unknown>>(
                cursorSchema,
                cursor,
            )
            const values = names.map((name) => lastRow[name])
            return direction === 'asc'
                ? sql`${columns} > ${values}`
                : sql`${columns} < ${values}`
        },
        buildPage(rows, limit, mapRow) {
            const lastRow = rows.length > limit ? rows[limit - 1] : undefined
            return {
                rows: rows.slice(0, limit).map(mapRow),
                nextCursor: lastRow
                    ? encodeCursor(
                          Object.fromEntries(
                              names.map((name) => [name, lastRow[name]]),
                          ),
                      )
                    : null,
            }
        },
    }
}

export function buildSinglePage<Row>(rows: Row[]): Page<Row> {
    return { rows, nextCursor: null }
}
