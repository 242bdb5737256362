export const legal = {
    intro: 'Tapcrib is built with {{count, number}} open-source packages. Thank you to everyone who made them.',
    search: 'Package or licence',
    noMatches: 'No package found',
    noMatchesHint: 'Try a part of its name, or a licence such as MIT.',
    noText: 'This package names its licence, but does not include the text.',
}
