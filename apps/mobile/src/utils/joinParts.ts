/** Joins the non-empty `parts` of a subtitle. */
export function joinParts(
    parts: (string | null | undefined | false)[],
): string {
    return parts.filter(Boolean).join(' · ')
}
