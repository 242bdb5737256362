/** Returns the first of the `candidates` with the highest score. */
export function findMaxBy<Candidate>(
    candidates: Candidate[],
    getScore: (candidate: Candidate) => number,
): Candidate | undefined {
    const scores = candidates.map(getScore)
    return candidates[scores.indexOf(Math.max(...scores))]
}
