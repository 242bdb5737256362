import {
    createTagUid,
    RANDOM_TAG_UID,
    type TagDefect,
} from '@tapcrib/dev/stand-ins'
import { formatTagUid, MAX_SEARCH_LENGTH } from '@tapcrib/domain'
import { useState, type ReactNode } from 'react'
import { useRecords, useSettings } from '../device/useDeviceState'
import type { PreviewPhone } from '../previewPhone'
import { Icon } from './Icon'
import { Section } from './Section'
import { SwitchRow } from './SwitchRow'
import { useKnownTags } from './useKnownTags'

interface TagSectionProps {
    readonly phone: PreviewPhone
    readonly onTap?: () => void
}

export function TagSection({ phone, onTap }: TagSectionProps): ReactNode {
    const { nfcSession } = useRecords(phone.controls)
    const { hasSystemSheet } = useSettings(phone.controls)
    const [search, setSearch] = useState('')
    const [isLocked, setIsLocked] = useState(false)
    const { tags, recordTap } = useKnownTags(phone, search.trim())
    const startHint = hasSystemSheet
        ? 'Press “Tap tag” in the app.'
        : 'Open the Scan tab.'

    function tapTag(tagUid: string, defect?: TagDefect): void {
        phone.controls.tapTag(tagUid, defect)
        onTap?.()
    }

    function tapReadableTag(tagUid: string): void {
        recordTap(tagUid)
        tapTag(tagUid, isLocked ? 'locked' : undefined)
    }

    return (
        <Section icon="nfc-variant" title="Hold a tag to the phone">
            <small className="reader-status" data-active={nfcSession !== null}>
                {nfcSession
                    ? 'The reader is on.'
                    : `The reader is off. ${startHint}`}
            </small>
            <fieldset disabled={nfcSession === null}>
                <div className="buttons">
                    <button
                        className="primary"
                        onClick={() => {
                            tapReadableTag(createTagUid())
                        }}
                    >
                        <Icon name="plus" />
                        New tag
                    </button>
                    <button
                        onClick={() => {
                            tapTag(createTagUid(), 'unreadable')
                        }}
                    >
                        Unreadable
                    </button>
                    <button
                        title="Has a random UID"
                        onClick={() => {
                            tapTag(RANDOM_TAG_UID)
                        }}
                    >
                        Bank card
                    </button>
                </div>
                {nfcSession?.type === 'write' && (
                    <SwitchRow
                        label="The tag is locked"
                        isOn={isLocked}
                        onChange={setIsLocked}
                    />
                )}
                <input
                    type="search"
                    aria-label="Find a tagged item"
                    placeholder="Find a tagged item"
                    maxLength={MAX_SEARCH_LENGTH}
                    value={search}
                    onChange={(event) => {
                        setSearch(event.target.value)
                    }}
                />
                <div className="list">
                    {tags.map(({ tagUid, item }) => (
                        <button
                            key={tagUid}
                            onClick={() => {
                                tapReadableTag(tagUid)
                            }}
                        >
                            <span>{item?.name ?? formatTagUid(tagUid)}</span>
                            <small>{item?.status ?? 'tapped before'}</small>
                        </button>
                    ))}
                    {tags.length === 0 && (
                        <small>
                            {search
                                ? 'No tagged item matches.'
                                : 'The signed-in member’s tagged items appear here.'}
                        </small>
                    )}
                </div>
            </fieldset>
        </Section>
    )
}
