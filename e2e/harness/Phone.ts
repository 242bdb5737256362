import { expect, type Locator, type Page } from '@playwright/test'
import type { TagDefect } from '@tapcrib/dev/stand-ins'
import type { IsoDate } from '@tapcrib/domain'
import { fetchSignInCode } from './accounts'
import { PhoneNetwork } from './PhoneNetwork'
import { createRemoteControls, type RemoteControls } from './remoteControls'
import { getRunState } from './runState'

export const PHONE_VIEWPORT = { width: 390, height: 844 }

type AriaRole = Parameters<Page['getByRole']>[0]

/** A string must equal the whole text. */
type TextPattern = string | RegExp

/** The app on one simulated phone, in a browser context of its own. */
export class Phone {
    readonly page: Page
    readonly controls: RemoteControls
    readonly network: PhoneNetwork

    constructor(page: Page) {
        this.page = page
        this.controls = createRemoteControls(page)
        this.network = new PhoneNetwork(page)
    }

    /** Cold-starts the app. An `href` other than `/` acts as a deep link. */
    async startApp(href = '/'): Promise<void> {
        await this.page.evaluate(() => window.previewPhone?.flushStorage())
        await this.page.goto(getRunState().previewUrl + href)
        await this.page.waitForFunction(
            () => window.previewPhone && document.body.innerText !== '',
        )
    }

    restartApp(): Promise<void> {
        return this.startApp()
    }

    /** Returning to the foreground starts a sync. */
    async reopenApp(): Promise<void> {
        await this.controls.setForeground(false)
        await this.controls.setForeground(true)
    }

    /** Navigates within the running app. */
    async openRoute(href: string): Promise<void> {
        await this.page.evaluate(
            (route) => window.previewPhone.openRoute(route),
            href,
        )
    }

    /** Waits until the app is listening, then presents the tag once. */
    async tapTag(tagUid: string, defect?: TagDefect): Promise<void> {
        await expect
            .poll(() => this.controls.tapTag(tagUid, defect), {
                message: 'An NFC session must be open',
                intervals: [50],
            })
            .toBe(true)
    }

    setOnline(isOnline: boolean): Promise<void> {
        return this.controls.updateSettings({ isOnline })
    }

    /** Changes the system's language while the app is in the background. */
    async setLanguage(languageCode: string): Promise<void> {
        await this.controls.setForeground(false)
        await this.controls.updateSettings({ languageCodes: [languageCode] })
        await this.controls.setForeground(true)
    }

    /** Ignores the screens that are mounted behind the focused one. */
    getByText(text: TextPattern): Locator {
        return this.page
            .getByText(text, { exact: true })
            .and(this.page.locator(':visible:not([aria-hidden="true"] *)'))
    }

    getByRole(role: AriaRole, name?: TextPattern): Locator {
        return this.page.getByRole(role, { name, exact: true })
    }

    getField(label: TextPattern): Locator {
        return this.getByRole('textbox', label).or(
            this.getByRole('searchbox', label),
        )
    }

    async fillField(label: TextPattern, text: string): Promise<void> {
        await this.getField(label).fill(text)
    }

    async pressButton(name: TextPattern): Promise<void> {
        await this.getByRole('button', name).click()
    }

    async pressText(text: TextPattern): Promise<void> {
        await this.getByText(text).click()
    }

    async pressTab(name: TextPattern): Promise<void> {
        await this.getByRole('tab', name).click()
    }

    /** Selects and confirms `date` in the open date picker. */
    async pickDate(date: IsoDate): Promise<void> {
        const firstDay = this.getByRole('button', /^\d{4}-\d{2}-01$/)
        const expectedMonthStart = `${date.slice(0, 8)}01`
        let monthStart = await firstDay.getAttribute('aria-label')
        while (monthStart !== expectedMonthStart) {
            await this.pressButton(
                monthStart < date ? 'Next month' : 'Previous month',
            )
            monthStart = await firstDay.getAttribute('aria-label')
        }
        await this.pressButton(date)
        await this.page.getByTestId('date-picker-confirm').click()
    }

    /** Signs in through the app's screens with the emailed code. */
    async signIn(email: string): Promise<void> {
        await this.fillField('Work email', email)
        await this.pressButton('Send code')
        const codeField = this.getField('Sign-in code')
        await codeField.waitFor()
        await codeField.fill(await fetchSignInCode(email))
    }
}
