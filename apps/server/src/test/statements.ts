import pg from 'pg'
import { vi } from 'vitest'

/** Returns the number of SQL statements that `work` sends, including BEGIN and COMMIT. */
export async function countStatements(work) {
    const querySpy = vi.spyOn(pg.Client.prototype, 'query')
    try {
        await work()
        return querySpy.mock.calls.flatMap(([query]) =>
            (query.text ?? query).split(';'),
        ).length
    } finally {
        querySpy.mockRestore()
    }
}
