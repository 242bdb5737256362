const ICON_SELECTOR =
    '[role="img"][style*="MaterialDesignIcons"]:not([aria-hidden])'

/** Paper hides its icons only on a phone. In a browser their glyphs would be part of button names. */
export function hideIconsFromAccessibilityTree(): void {
    new MutationObserver(() => {
        for (const icon of document.querySelectorAll(ICON_SELECTOR)) {
            icon.setAttribute('aria-hidden', 'true')
        }
    }).observe(document.body, { childList: true, subtree: true })
}
