import { resolve } from 'node:path'
import { createObjectSchema, parseInput } from '@tapcrib/domain'
import * as yup from 'yup'

const LOG_LEVELS = [
    'fatal',
    'error',
    'warn',
    'info',
    'debug',
    'trace',
    'silent',
] as const
const FINGERPRINT_PATTERN = /^(?:[0-9A-F]{2}:){31}[0-9A-F]{2}$/

/** The settings that `buildApp` reads. */
export interface AppConfig {
    mediaDirectory: string
    /** A boolean, or a comma-separated list of proxy addresses, subnets and range names. */
    trustProxy: boolean | string
    corsOrigins: string[]
    logLevel: (typeof LOG_LEVELS)[number]
    /** The Android package name and iOS bundle identifier. */
    appId: string
    androidCertificateFingerprints: string[]
    appleTeamId?: string
    operatorName?: string
    operatorContact?: string
}

export interface Config extends AppConfig {
    databaseUrl: string
    smtpUrl: string
    mailFrom: string
    host: string
    port: number
}

function createUrlField(schemes: string[]): yup.StringSchema<string> {
    return yup
        .string()
        .required()
        .test({
            name: 'url',
            message: `\${path} must be a URL with the scheme ${schemes.join(' or ')}`,
            skipAbsent: true,
            test: (url) =>
                schemes.some((scheme) => url.startsWith(`${scheme}://`)) &&
                URL.canParse(url),
        })
}

function splitList(list: string | undefined): string[] {
    return list?.split(',').map((element) => element.trim()) ?? []
}

const environmentSchema = createObjectSchema({
    DATABASE_URL: createUrlField(['postgres', 'postgresql']),
    SMTP_URL: createUrlField(['smtp', 'smtps']),
    MAIL_FROM: yup
        .string()
        .required()
        .matches(/@/, '${path} must contain an email address'),
    MEDIA_DIRECTORY: yup.string().required(),
    HOST: yup.string().default('127.0.0.1'),
    PORT: yup
        .number()
        .typeError('${path} must be a number')
        .integer()
        .min(0)
        .max(65_535)
        .default(3000),
    TRUST_PROXY: yup.string().default('loopback'),
    CORS_ORIGIN: yup.string(),
    LOG_LEVEL: yup.string().oneOf(LOG_LEVELS).default('info'),
    APP_ID: yup
        .string()
        .matches(
            /^\w+(?:\.\w+)+$/,
            '${path} must have the form com.example.app',
        )
        .default('com.tapcrib.app'),
    ANDROID_CERTIFICATE_FINGERPRINTS: yup
        .string()
        .uppercase()
        .test(
            'fingerprints',
            '${path} must be comma-separated SHA-256 fingerprints of the form 14:6D:E9:...',
            (list) =>
                splitList(list).every((fingerprint) =>
                    FINGERPRINT_PATTERN.test(fingerprint),
                ),
        ),
    APPLE_TEAM_ID: yup
        .string()
        .matches(
            /^[0-9A-Z]{10}$/,
            '${path} must be 10 digits and upper-case letters',
        ),
    OPERATOR_NAME: yup.string(),
    OPERATOR_CONTACT: yup.string(),
})

/** Throws an error that names every invalid variable. An empty variable counts as unset. */
export function parseConfig(environment: NodeJS.ProcessEnv): Config {
    const result = parseInput(
        environmentSchema,
        Object.fromEntries(
            Object.entries(environment).filter(([, value]) => value),
        ),
    )
    if (!result.isValid) {
        throw new Error(
            `Invalid configuration: ${Object.values(result.fields).join('; ')}`,
        )
    }
    const variables = result.value
    const isTrustProxyBoolean = ['true', 'false'].includes(
        variables.TRUST_PROXY,
    )
    return {
        databaseUrl: variables.DATABASE_URL,
        smtpUrl: variables.SMTP_URL,
        mailFrom: variables.MAIL_FROM,
        mediaDirectory: resolve(variables.MEDIA_DIRECTORY),
        host: variables.HOST,
        port: variables.PORT,
        trustProxy: isTrustProxyBoolean
            ? variables.TRUST_PROXY === 'true'
            : variables.TRUST_PROXY,
        corsOrigins: splitList(variables.CORS_ORIGIN),
        logLevel: variables.LOG_LEVEL,
        appId: variables.APP_ID,
        androidCertificateFingerprints: splitList(
            variables.ANDROID_CERTIFICATE_FINGERPRINTS,
        ),
        appleTeamId: variables.APPLE_TEAM_ID,
        operatorName: variables.OPERATOR_NAME,
        operatorContact: variables.OPERATOR_CONTACT,
    }
}
