import {
    MAINTENANCE_TYPES,
    MAX_DESCRIPTION_LENGTH,
    type ActionPayload,
    type Item,
} from '@tapcrib/domain'
import type { ReactNode } from 'react'
import { useController, type Control } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { AppText } from '../../components/AppText'
import { SegmentedControl } from '../../components/controls/SegmentedControl'
import { SwitchRow } from '../../components/controls/SwitchRow'
import { FormScrollView } from '../../components/forms/FormScrollView'
import { FormTextField } from '../../components/forms/FormTextField'
import { ItemTile } from '../../components/items/ItemTile'
import { TonalCard } from '../../components/layout/TonalCard'
import { PhotoField } from '../../components/photos/PhotoField'

interface ReportFieldsProps {
    readonly control: Control<ActionPayload<'open_maintenance_report'>>
    readonly itemName: string
    /** Undefined if the member cannot read the item. */
    readonly item: Item | undefined
}

export function ReportFields({
    control,
    itemName,
    item,
}: ReportFieldsProps): ReactNode {
    const { t } = useTranslation()
    const type = useController({ control, name: 'type' })
    const photos = useController({ control, name: 'photoKeys' })
    const outOfService = useController({ control, name: 'outOfService' })

    return (
        <FormScrollView>
            <View style={styles.item}>
                <ItemTile
                    item={
                        item ?? { name: itemName, category: '', photoKeys: [] }
                    }
                />
                <AppText
                    variant="titleMedium"
                    numberOfLines={3}
                    style={styles.itemName}
                >
                    {itemName}
                </AppText>
            </View>
            <SegmentedControl
                label={t('maintenance.form.type')}
                segments={MAINTENANCE_TYPES.map((value) => ({
                    value,
                    label: t(`maintenance.types.${value}`),
                }))}
                value={type.field.value}
                onChange={type.field.onChange}
            />
            <FormTextField
                control={control}
                name="description"
                label={t('maintenance.form.description')}
                placeholder={t(`maintenance.form.prompts.${type.field.value}`)}
                invalidMessage={t('maintenance.form.descriptionRequired')}
                maxLength={MAX_DESCRIPTION_LENGTH}
                multiline
                style={styles.description}
            />
            <TonalCard style={styles.option}>
                <SwitchRow
                    title={t('maintenance.form.outOfService')}
                    subtitle={t(
                        item?.status === 'assigned'
                            ? 'maintenance.form.outOfServiceAssignedHint'
                            : 'maintenance.form.outOfServiceHint',
                    )}
                    isOn={outOfService.field.value ?? false}
                    onChange={outOfService.field.onChange}
                />
            </TonalCard>
            <PhotoField
                photoKeys={photos.field.value ?? []}
                onChange={photos.field.onChange}
            />
        </FormScrollView>
    )
}

const styles = StyleSheet.create({
    item: {
        marginBottom: 4,
        flexDirection: 'row',
        alignItems: 'center',
        gap: 16,
    },
    itemName: { flex: 1 },
    description: { minHeight: 112, maxHeight: 200 },
    option: { marginTop: 4, paddingVertical: 4 },
})
