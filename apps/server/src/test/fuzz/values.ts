/** `encodeRequest` replaces this with JSON that is too deeply nested for `JSON.stringify`. */
export const DEEP_JSON_MARKER = 'DEEP_JSON'

const TEXTS = [
    '',
    ' ',
    '\0',
    'a\0b',
    '\ud800',
    'a\udfff',
    '\u0301',
    '\uffff',
    'İßﬃ',

    '%',
    '%zz',
    '%00',
    '%ED%A0%80',
    '_',
    '\\',
    "'",
    '"',
    '{',
    '\r\n',
    '\\u0000',

    '..',
    '__proto__',
    'constructor',
    'null',
    'NaN',
    '{}',
    '{"name":99}',
    '{"name":-1}',
    'Pacific/Kiritimati',
    'Etc/GMT+12',
    '+01:00',
    '04A1B2C3',
    '08A1B2C3',
    ...[80, 120, 200, 4000].map((length) => '😀'.repeat(length)),
    // Unicode normalisation makes each of these characters several times as long.
    ...[80, 120].map((length) => '\u{1d160}'.repeat(length)),
    'a '.repeat(100),
    `${'a'.repeat(242)}@example.com`,
    'x'.repeat(100_000),
]

const DATES = [
    '0000-01-01',
    '0001-01-01',
    '1000-01-01',
    '1582-10-10',
    '1893-04-01',
    '1970-01-01',

    '2027-02-29',
    '2027-03-28',
    '2027-13-01',
    '9999-12-31',
    '+275760-09-13',
]
const TIMES = [
    '00:00:00Z',
    '00:00:00+23:59',
    '23:59:59.999999999Z',
    '23:59:59-23:59',
    '24:00:00Z',
    '23:59:60Z',
]
const TIMESTAMPS = DATES.flatMap((date) =>
    TIMES.map((time) => `${date}T${time}`),
)

const NUMBERS = [
    -1,
    0,
    0.5,
    1,
    500,
    2 ** 31 - 1,
    2 ** 31,
    2 ** 53 - 1,
    2 ** 63,
    1e308,
]
const IDS = [
    '00000000-0000-0000-0000-000000000000',
    'FFFFFFFF-FFFF-FFFF-FFFF-FFFFFFFFFFFF',
]

const OTHER_VALUES = [
    undefined,
    null,
    true,
    false,
    [],
    [null],
    [[]],
    IDS,
    {},
    { toString: 1 },
    { length: 1e9 },
    Array(10_000).fill(0),
    DEEP_JSON_MARKER,
]

/** Grouped, so that a large group is not chosen more often than a small one. */
export const VALUE_GROUPS = [
    TEXTS,
    DATES,
    TIMESTAMPS,
    NUMBERS,
    IDS,
    OTHER_VALUES,
]

/** Values that are specific to a header. Each header also gets the general ones. */
export const VALUES_BY_HEADER = {
    'content-type': [
        'application/json',
        'application/json; charset=utf-16',
        'text/plain',
        ';',

        'application/x-www-form-urlencoded',
        'multipart/form-data',
        'multipart/form-data; boundary=x',
    ],
    'content-length': ['0', '1', '999999999999'],
    'content-encoding': ['gzip'],
    'accept-encoding': ['br', '*;q=0', 'gzip;q=x', ',;'],
    'accept-language': ['*;q=0', 'de;q=x', ',;'],
    authorization: ['Bearer', 'Bearer \xff', 'Basic a'],
    'idempotency-key': IDS,
    'x-device-id': ['\xff'.repeat(100)],
    'x-forwarded-for': [',', '::ffff:192.0.2.1, unknown'],
    'x-forwarded-host': ['[', 'a:b:c'],
    origin: ['null'],
}
