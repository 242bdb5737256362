import { buildItem } from '@tapcrib/domain/test'
import { classifyStock } from './classifyStock'

const EMPTY_INPUT = {
    siteItems: [],
    otherItems: [],
    seenItemIds: [],
    unresolvedTags: [],
}

function listNonEmptyGroups(input) {
    const { seenItemIds, ...groups } = classifyStock({
        ...EMPTY_INPUT,
        ...input,
    })
    return Object.keys(groups).filter((group) => groups[group].length > 0)
}

it.each([
    ['available', true, ['found']],
    ['available', false, ['notFound']],
    ['maintenance', false, ['notFound']],
    ['assigned', true, ['assigned']],
    ['assigned', false, ['assigned']],
    ['retired', true, ['elsewhere']],
    ['retired', false, []],
])('puts a %s item with isSeen %s in %j', (status, isSeen, expectedGroups) => {
    const item = buildItem({ status })

    const groups = listNonEmptyGroups({
        siteItems: [item],
        seenItemIds: isSeen ? [item.id] : [],
    })

    expect(groups).toEqual(expectedGroups)
})

it('puts the item of another site in elsewhere', () => {
    const item = buildItem()

    expect(
        listNonEmptyGroups({ otherItems: [item], seenItemIds: [item.id] }),
    ).toEqual(['elsewhere'])
})

it('counts an item as found if its tag was tapped before it was registered', () => {
    const tagUid = '04A23F1B6C8091'

    const groups = listNonEmptyGroups({
        siteItems: [buildItem({ tagUid })],
        unresolvedTags: [{ tagUid, status: 'not_registered' }],
    })

    expect(groups).toEqual(['found'])
})
