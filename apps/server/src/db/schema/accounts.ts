// These tables belong to no organisation. The restricted role has no privilege on them.
import { index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core'
import { isoTimestamp } from './columns'

export const users = pgTable('users', {
    id: uuid().primaryKey().defaultRandom(),
    email: text().notNull().unique(),
    createdAt: isoTimestamp().notNull(),
}).enableRLS()

export const sessions = pgTable(
    'sessions',
    {
        tokenHash: text().primaryKey(),
        userId: uuid()
            .notNull()
            .references(() => users.id, { onDelete: 'cascade' }),
        expiresAt: isoTimestamp().notNull(),
    },
    (table) => [index('sessions_user_idx').on(table.userId)],
).enableRLS()

export const signInCodes = pgTable('sign_in_codes', {
    email: text().primaryKey(),
    salt: text().notNull(),
    codeHash: text().notNull(),
    attemptCount: integer().notNull(),
    expiresAt: isoTimestamp().notNull(),
}).enableRLS()

export const rateLimitHits = pgTable(
    'rate_limit_hits',
    {
        id: uuid().primaryKey().defaultRandom(),
        keyHash: text().notNull(),
        expiresAt: isoTimestamp().notNull(),
    },
    (table) => [
        index('rate_limit_hits_key_idx').on(table.keyHash, table.expiresAt),
    ],
).enableRLS()
