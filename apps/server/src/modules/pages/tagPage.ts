import { isTagUid, normaliseTagUid } from '@tapcrib/domain'
import { html } from './html'
import type { PageContext, WebPage } from './layout'

/** Reads nothing from the database, so the page cannot reveal whether `uid` is registered. */
export function buildTagPage(
    { texts: { tag } }: PageContext,
    uid: string,
): WebPage {
    const tagUid = normaliseTagUid(uid)
    const isValid = isTagUid(tagUid)
    const title = isValid ? tag.title : tag.invalidTitle
    const link = html`<a class="button" href="tapcrib://t/${tagUid}">
        ${tag.action}
    </a>`
    return {
        title,
        content: html`
            <div class="hero">
                <img src="/assets/icon.svg" width="112" height="112" alt="" />
                <h1>${title}</h1>
                <p>${isValid ? tag.text : tag.invalidText}</p>
            </div>
            ${isValid ? link : undefined}
        `,
    }
}
