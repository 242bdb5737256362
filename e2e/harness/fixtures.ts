import {
    test as baseTest,
    expect,
    type BrowserContext,
    type Page,
    type ViewportSize,
} from '@playwright/test'
import type { DeviceSettings } from '@tapcrib/dev/stand-ins'
import type { CreateOrganisationInput, Role } from '@tapcrib/domain'
import type { Session } from '@tapcrib/preview/device/storage'
import type { PreviewConfig } from '@tapcrib/preview/previewConfig'
import { loadMember, type TestMember } from './accounts'
import { collectPageProblems } from './pageProblems'
import { Phone, PHONE_VIEWPORT } from './Phone'
import { getRunState, type RunState } from './runState'
import {
    createOrganisation,
    TIME_ZONE,
    type TestOrganisation,
} from './TestOrganisation'

interface PhoneOptions extends Pick<PreviewConfig, 'isDatabaseTransient'> {
    settings?: Partial<DeviceSettings>
    viewport?: ViewportSize
    /** Shows the preview's own controls. */
    hasControls?: boolean
}

/** A `TestMember` is also a session. Without a session, the phone is signed out. */
type PhoneFactory = (
    session?: Session | null,
    options?: PhoneOptions,
) => Promise<Phone>

interface Fixtures {
    runState: RunState
    /** Set it with `test.use` to change the names or time zone of `organisation`. */
    organisationFields: Partial<CreateOrganisationInput>
    /** A new organisation with an owner, one site and no items. */
    organisation: TestOrganisation
    /** The demo organisation's test logins. All tests share it, so none may change it or sign out. */
    demo: Record<Role, TestMember>
    /** Leaves the app stopped, so that a test can intercept its first requests. */
    createPhone: PhoneFactory
    startPhone: PhoneFactory
}

export const test = baseTest.extend<Fixtures>({
    runState: getRunState(),

    organisationFields: [{}, { option: true }],

    organisation: async ({ organisationFields }, provide) => {
        await provide(await createOrganisation(organisationFields))
    },

    demo: async ({ runState }, provide) => {
        const members = await Promise.all(runState.demoSessions.map(loadMember))
        await provide(
            Object.fromEntries(
                members.map((member) => [member.role, member]),
            ) as Fixtures['demo'],
        )
    },

    createPhone: async ({ browser }, provide) => {
        const contexts: BrowserContext[] = []
        const problems: string[] = []

        await provide(async (session, options = {}) => {
            const context = await browser.newContext({
                viewport: options.viewport ?? PHONE_VIEWPORT,
                locale: 'en-GB',
                timezoneId: TIME_ZONE,
                reducedMotion: 'reduce',
            })
            contexts.push(context)
            const phone = new Phone(await context.newPage())
            collectPageProblems(phone, problems)
            await injectPreviewConfig(phone.page, session, options)
            return phone
        })

        await Promise.all(contexts.map((context) => context.close()))
        expect(problems, 'Page errors and console warnings').toEqual([])
    },

    startPhone: async ({ createPhone }, provide) => {
        await provide(async (session, options) => {
            const phone = await createPhone(session, options)
            await phone.startApp()
            return phone
        })
    },
})

async function injectPreviewConfig(
    page: Page,
    session: Session | null | undefined,
    { settings, hasControls = false, isDatabaseTransient }: PhoneOptions,
): Promise<void> {
    const { apiUrl, sinkUrl } = getRunState()
    const previewConfig: PreviewConfig = {
        apiUrl,
        sinkUrl,
        hasControls,
        isDatabaseTransient,
        initialSession: session
            ? { email: session.email, token: session.token }
            : undefined,
        initialSettings: settings,
    }
    await page.addInitScript((config) => {
        window.previewConfig = config
    }, previewConfig)
}
