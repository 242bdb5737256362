import {
    hasPermission,
    MAX_ITEM_NAME_LENGTH,
    MAX_SERIAL_LENGTH,
} from '@tapcrib/domain'
import type { ReactNode } from 'react'
import { useController } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { FormScrollView } from '../../components/forms/FormScrollView'
import { FormTextField } from '../../components/forms/FormTextField'
import { getNextKeyProps } from '../../components/forms/getNextKeyProps'
import { SelectField } from '../../components/forms/SelectField'
import { toSiteOptions } from '../../components/items/toSiteOptions'
import { PhotoField } from '../../components/photos/PhotoField'
import { useMembership } from '../../context/MemberContext'
import { CategoryField } from './CategoryField'
import { TagField } from './TagField'
import type { ItemForm } from './useItemForm'

interface ItemFieldsProps {
    readonly form: ItemForm
    /** Undefined for a new item. */
    readonly itemId?: string
    readonly isReaderAutoStart?: boolean
    /** Shown below the tag field. */
    readonly tagNotice?: ReactNode
    /** Makes the site read-only, with this explanation. */
    readonly siteLockReason?: string
}

/** The fields of New item and Edit item. */
export function ItemFields({
    form,
    itemId,
    isReaderAutoStart,
    tagNotice,
    siteLockReason,
}: ItemFieldsProps): ReactNode {
    const { t } = useTranslation()
    const { member, sites } = useMembership()
    const { control, setFocus } = form
    const tag = useController({ control, name: 'tagUid' })
    const site = useController({ control, name: 'siteId' })
    const photos = useController({ control, name: 'photoKeys' })

    return (
        <FormScrollView>
            {hasPermission(member, 'manageTags') && (
                <TagField
                    tagUid={tag.field.value ?? null}
                    itemId={itemId}
                    isAutoStart={isReaderAutoStart}
                    onChange={tag.field.onChange}
                />
            )}
            {tagNotice}
            <FormTextField
                control={control}
                name="name"
                label={t('items.fields.name')}
                maxLength={MAX_ITEM_NAME_LENGTH}
                invalidMessage={t('items.nameRequired')}
                autoFocus={itemId === undefined}
                {...getNextKeyProps(setFocus, 'category')}
            />
            <CategoryField form={form} />
            <FormTextField
                control={control}
                name="serial"
                label={t('items.fields.optionalSerial')}
                maxLength={MAX_SERIAL_LENGTH}
                autoCapitalize="characters"
                autoCorrect={false}
                enterKeyHint="done"
            />
            <SelectField
                label={t('items.fields.site')}
                options={toSiteOptions(sites, site.field.value)}
                value={site.field.value}
                onChange={site.field.onChange}
                isReadOnly={siteLockReason !== undefined}
                hint={siteLockReason}
                errorMessage={site.fieldState.error && t('items.siteRequired')}
            />
            <PhotoField
                photoKeys={photos.field.value ?? []}
                onChange={photos.field.onChange}
            />
        </FormScrollView>
    )
}
