import type { IsoTimestamp } from '@tapcrib/domain'
import { inArray, isNotNull } from 'drizzle-orm'
import {
    check,
    customType,
    foreignKey,
    index,
    type AnyPgColumn,
    type CheckBuilder,
    type ExtraConfigColumn,
    type ForeignKeyBuilder,
    type IndexBuilder,
} from 'drizzle-orm/pg-core'

export const isoTimestamp = customType<{
    data: IsoTimestamp
    driverData: string
}>({
    dataType: () => 'timestamp with time zone',
    fromDriver: (value) => new Date(value).toISOString(),
})

/** Sorts in byte order, whatever the locale of the database. */
export const byteOrderedText = customType<{ data: string }>({
    dataType: () => 'text collate "C"',
})

/** Replaces `pgEnum`, whose operators are not leakproof and so cannot use an index under a policy. */
export function createEnumCheck(
    name: string,
    column: AnyPgColumn,
    values: readonly string[],
): CheckBuilder {
    return check(name, inArray(column, values).inlineParams())
}

/** Foreign keys ignore policies, so each includes `orgId` to reject the ids of other organisations. */
export function createScopedForeignKey(
    name: string,
    columns: [orgId: AnyPgColumn, id: AnyPgColumn],
    target: { orgId: AnyPgColumn; id: AnyPgColumn },
): ForeignKeyBuilder {
    return foreignKey({
        name,
        columns,
        foreignColumns: [target.orgId, target.id],
    })
}

/** Indexes a foreign key to `members`. Without it, deleting an organisation scans the table once for each member. */
export function createMemberIndex(
    name: string,
    column: ExtraConfigColumn,
): IndexBuilder {
    return index(name).on(column).where(isNotNull(column))
}
