import { createAppStore } from '@tapcrib/mobile/store/createAppStore'
import { submitActions } from '@tapcrib/mobile/store/thunks/items'
import {
    requestSignInCode,
    startSession,
    verifySignInCode,
} from '@tapcrib/mobile/store/thunks/session'
import { syncItems } from '@tapcrib/mobile/store/thunks/sync'
import { createClient } from '../api-client'
import { createStandIns } from '../stand-ins'

/**
 * The app's store and sync code on SQLite. A sync stops before each request and each
 * response until `advanceSync` is called, so that a seed decides how phones interleave.
 */
export class SimulatedPhone {
    clockOffsetMs = 0
    /** The actions that the app confirmed to its user, oldest first. */
    confirmedActions = []
    services
    store
    #server
    #email
    #abortController
    /** The request of the running sync, with its response once the server has handled it. */
    #exchange = null
    #onPause = () => {}

    constructor(server, email) {
        this.#server = server
        this.#email = email
    }

    get member() {
        return this.store.getState().session.account.membership?.member
    }

    get repository() {
        return this.store.dispatch((_dispatch, _getState, { getRepository }) =>
            getRepository(),
        )
    }

    /** Sends requests with the phone's token, bypassing the app. */
    get client() {
        return createClient(this.#server, this.store.getState().session.token)
    }

    async installApp(getServerTime) {
        const { services } = await createStandIns({
            apiUrl: '',
            fetch: (path, init) =>
                path.startsWith('/sync')
                    ? this.#holdRequest(path, init)
                    : this.#server.fetch(path, init),
        })
        const getNow = () =>
            new Date(getServerTime().getTime() + this.clockOffsetMs)
        this.services = { ...services, clock: { getNow } }
        await this.restartApp()
        await this.signIn()
    }

    async restartApp() {
        this.#abortController?.abort()
        await this.dropConnection()
        this.store = await createAppStore(this.services)
    }

    async signIn() {
        const email = this.#email
        await this.store.dispatch(requestSignInCode({ email }))
        const code = this.#server.getLatestSignInCode(email)
        const token = await this.store.dispatch(
            verifySignInCode({ email, code }),
        )
        await this.store.dispatch(startSession(email, token))
    }

    async submitAction(draft) {
        const [result] = await this.store.dispatch(submitActions([draft]))
        if (result.isAccepted) {
            this.confirmedActions.push(draft)
        }
    }

    /** Starts a sync, or delivers its request, or delivers its response. A small `pageSize` forces paging. */
    async advanceSync(pageSize) {
        const exchange = this.#exchange
        if (!exchange) {
            await this.#runUntilPause(() => this.#startSync())
        } else if (!exchange.response) {
            const path = exchange.path.replace(/limit=\d+/, `limit=${pageSize}`)
            exchange.response = await this.#server.fetch(path, exchange.init)
        } else {
            await this.#runUntilPause(() => exchange.resolve(exchange.response))
        }
    }

    /** Runs the current sync, or a new one, to its end. */
    async finishSync(pageSize) {
        do {
            await this.advanceSync(pageSize)
        } while (this.#exchange)
    }

    /** Fails the running sync. Returns its request if the server has not received it. */
    async dropConnection() {
        const exchange = this.#exchange
        if (exchange) {
            await this.#runUntilPause(() =>
                exchange.reject(new TypeError('Network request failed')),
            )
        }
        return exchange?.response ? null : exchange
    }

    async #startSync() {
        this.#abortController = new AbortController()
        await this.store.dispatch(syncItems(this.#abortController.signal))
        this.#onPause()
    }

    #holdRequest(path, { signal, ...init }) {
        return new Promise((resolve, reject) => {
            this.#exchange = { path, init, resolve, reject }
            this.#onPause()
        })
    }

    #runUntilPause(resumeSync) {
        return new Promise((resolve) => {
            this.#exchange = null
            this.#onPause = resolve
            resumeSync()
        })
    }
}
