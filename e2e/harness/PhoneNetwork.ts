import { expect, type Page, type Request, type Route } from '@playwright/test'
import { STATUS_BY_ERROR_CODE, type ErrorBody } from '@tapcrib/domain'
import { getRunState } from './runState'

/** A method and a path prefix such as `GET /items`, or a pattern for that text. */
type RequestPattern = string | RegExp

type RemoveInterceptor = () => void

/** Intercepts the API requests of one phone. */
export class PhoneNetwork {
    readonly #page: Page
    readonly #activeRequests = new Set<Request>()
    readonly #simulatedFailureUrls = new Set<string>()

    constructor(page: Page) {
        this.#page = page
        page.on('request', (request) => {
            // A request that a reload interrupts may report no end.
            if (request.isNavigationRequest()) {
                this.#activeRequests.clear()
            }
            this.#activeRequests.add(request)
        })
        page.on('response', (response) =>
            this.#activeRequests.delete(response.request()),
        )
        page.on('requestfailed', (request) =>
            this.#activeRequests.delete(request),
        )
    }

    /** Delays matching requests until the returned function is called. The app's timeout still applies. */
    async holdRequests(pattern: RequestPattern): Promise<RemoveInterceptor> {
        const pendingReleases: (() => void)[] = []
        const removeInterceptor = await this.#interceptRequests(
            pattern,
            async (route) => {
                this.#activeRequests.delete(route.request())
                await new Promise<void>((resolve) =>
                    pendingReleases.push(resolve),
                )
                await route.fallback()
            },
        )
        return () => {
            removeInterceptor()
            for (const releaseRequest of pendingReleases) {
                releaseRequest()
            }
        }
    }

    /** Answers matching requests with `error` until the returned function is called. */
    failRequests(
        pattern: RequestPattern,
        error: Omit<ErrorBody, 'message'> = { code: 'internal_error' },
    ): Promise<RemoveInterceptor> {
        return this.#interceptRequests(pattern, (route) => {
            this.#simulatedFailureUrls.add(route.request().url())
            return route.fulfill({
                status: STATUS_BY_ERROR_CODE[error.code],
                json: { message: 'Simulated failure', ...error },
            })
        })
    }

    /** Lets the server handle matching requests, but drops its responses. */
    dropResponses(pattern: RequestPattern): Promise<RemoveInterceptor> {
        return this.#interceptRequests(pattern, async (route) => {
            this.#simulatedFailureUrls.add(route.request().url())
            await route.fetch()
            await route.abort()
        })
    }

    /** Returns true if `failRequests` or `dropResponses` has failed a request to `url`. */
    hasSimulatedFailure(url: string): boolean {
        return this.#simulatedFailureUrls.has(url)
    }

    /** Waits until every request has a response, except those that are held. */
    async waitUntilIdle(): Promise<void> {
        await expect
            .poll(() =>
                [...this.#activeRequests].map((request) => request.url()),
            )
            .toEqual([])
    }

    async #interceptRequests(
        pattern: RequestPattern,
        handleRoute: (route: Route) => Promise<void>,
    ): Promise<RemoveInterceptor> {
        let isActive = true
        await this.#page.route(
            `${getRunState().apiUrl}/**`,
            (route, request) =>
                isActive && isMatch(request, pattern)
                    ? handleRoute(route)
                    : route.fallback(),
        )
        return () => {
            isActive = false
        }
    }
}

function isMatch(request: Request, pattern: RequestPattern): boolean {
    const { pathname, search } = new URL(request.url())
    const text = `${request.method()} ${pathname}${search}`
    return typeof pattern === 'string'
        ? text.startsWith(pattern)
        : pattern.test(text)
}
