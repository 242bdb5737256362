// A request is plain data, `{ params, query, headers, body }`, so that a mutation is a path and a value.
import { isRecord } from '@tapcrib/domain'
import { DEEP_JSON_MARKER } from './values'

const DEEP_JSON = '['.repeat(20_000) + ']'.repeat(20_000)
const PARAMETER_PATTERN = /:(\w+)/g

/** Returns the valid request of an access case. A multipart body keeps its file in `file`. */
export async function buildValidRequest({ route, buildRequest }, fixture) {
    const { params, query, headers, body } =
        (await buildRequest?.(fixture)) ?? {}
    const isForm = body instanceof FormData
    const { file, ...fields } = isForm ? Object.fromEntries(body) : { ...body }
    return {
        params: Object.fromEntries(
            Array.from(route.matchAll(PARAMETER_PATTERN), ([, name]) => [
                name,
                params[name],
            ]),
        ),
        query: { ...query },
        headers: { ...headers },
        body: route.startsWith('GET') ? undefined : fields,
        file,
    }
}

/** Returns a copy of `node` with `value` at `path`. */
export function replaceValue(node, [key, ...path], value) {
    if (key === undefined) {
        return value
    }
    const copy = Array.isArray(node)
        ? [...node]
        : { ...(isRecord(node) && node) }
    copy[key] = replaceValue(copy[key], path, value)
    return copy
}

/** Returns the arguments for a client's `sendRequest`. */
export async function encodeRequest(route, request) {
    const [method, pathPattern] = route.split(' ')
    const path = pathPattern.replace(PARAMETER_PATTERN, (_match, name) =>
        encodeUrlText(request.params[name]),
    )
    const { contentType, bytes } = await encodeBody(request)
    const headers = Object.entries({
        'content-type': contentType,
        ...request.headers,
    })
        .filter(([, value]) => value !== undefined)
        .map(([name, value]) => [name, encodeHeaderText(value)])
    return [
        method,
        `${path}?${encodeQuery(request.query)}`,
        {
            headers: Object.fromEntries(headers),
            body: bytes && corruptBytes(bytes, request.bodyCorruption),
        },
    ]
}

function encodeQuery({ cursor, ...query }) {
    const encodedCursor = isRecord(cursor)
        ? Buffer.from(encodeJson(cursor)).toString('base64url')
        : cursor
    return Object.entries({ ...query, cursor: encodedCursor })
        .filter(([, value]) => value !== undefined)
        .flatMap(([name, value]) =>
            [value]
                .flat()
                .map((element) => `${name}=${encodeUrlText(element)}`),
        )
        .join('&')
}

async function encodeBody({ body, file, fileCorruption }) {
    if (body === undefined) {
        return {}
    }
    if (!file) {
        return {
            contentType: 'application/json',
            bytes: Buffer.from(encodeJson(body)),
        }
    }
    const form = new FormData()
    for (const [name, value] of Object.entries(
        isRecord(body) ? body : { file: body },
    )) {
        form.append(name, encodeText(value))
    }
    const fileBytes = corruptBytes(
        Buffer.from(await file.arrayBuffer()),
        fileCorruption,
    )
    form.append('file', new Blob([fileBytes], { type: file.type }), file.name)
    const encodedForm = new Response(form)
    return {
        contentType: encodedForm.headers.get('content-type'),
        bytes: Buffer.from(await encodedForm.arrayBuffer()),
    }
}

/** Replaces the byte at the relative position `percent`, or truncates there if `byte` is null. */
function corruptBytes(bytes, corruption) {
    if (!corruption) {
        return bytes
    }
    const index = Math.floor((bytes.length * corruption.percent) / 100)
    return corruption.byte === null
        ? bytes.subarray(0, index)
        : Buffer.from(bytes.with(index, corruption.byte))
}

function encodeJson(value) {
    return JSON.stringify(value).replaceAll(`"${DEEP_JSON_MARKER}"`, DEEP_JSON)
}

function encodeText(value = '') {
    return typeof value === 'string' ? value.toWellFormed() : encodeJson(value)
}

/** Leaves `%` unescaped, so that a value can contain invalid percent-encoding. */
function encodeUrlText(value) {
    return encodeURIComponent(encodeText(value)).replaceAll('%25', '%')
}

/** Node's HTTP parser decodes a header as Latin-1, and rejects control characters before any route runs. */
function encodeHeaderText(value) {
    return Buffer.from(encodeText(value).replace(/\p{Cc}/gu, '')).toString(
        'latin1',
    )
}
