export async function listRows(client, path) {
    return (await client.sendRequest('GET', path)).rows
}

/** Returns the status and body fields of a failed request, or undefined if it succeeds. */
export function getFailure(request) {
    return request.then(
        () => undefined,
        ({ status, body }) => ({ status, ...body }),
    )
}
