import { yupResolver } from '@hookform/resolvers/yup'
import {
    canManageRole,
    createInviteSchema,
    ROLES,
    type CreateInviteInput,
    type Role,
} from '@tapcrib/domain'
import type { ReactNode } from 'react'
import { useController, useForm } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { ScrollView, StyleSheet, View } from 'react-native'
import { RadioRow } from '../../components/controls/RadioRow'
import { RequestBar } from '../../components/controls/RequestBar'
import { SelectField } from '../../components/forms/SelectField'
import { PageBlock } from '../../components/layout/PageBlock'
import { RouteSheet } from '../../components/layout/RouteSheet'
import { useMembership } from '../../context/MemberContext'
import { useAsyncTask } from '../../hooks/useAsyncTask'
import { useHomeSiteOptions } from './useHomeSiteOptions'

/** A role with its home site. An invite and a member have the same rule for the pair. */
export type Access = CreateInviteInput

interface AccessSheetProps {
    readonly title: string
    readonly subtitle: string
    readonly submitLabel: string
    readonly initialAccess: Access
    /** Returns a notice about the consequences of `role`. */
    readonly renderWarning?: (role: Role) => ReactNode
    readonly onSubmit: (access: Access) => Promise<void>
}

export function AccessSheet({
    title,
    subtitle,
    submitLabel,
    initialAccess,
    renderWarning,
    onSubmit,
}: AccessSheetProps): ReactNode {
    const { t } = useTranslation()
    const { member: actor } = useMembership()
    const task = useAsyncTask()
    const { control, handleSubmit } = useForm({
        resolver: yupResolver(createInviteSchema),
        defaultValues: initialAccess,
    })
    const { field: roleField } = useController({
        control,
        name: 'role',
        rules: { deps: 'homeSiteId' },
    })
    const { field: siteField, fieldState: siteState } = useController({
        control,
        name: 'homeSiteId',
    })
    const siteOptions = useHomeSiteOptions(roleField.value)
    // The role with the fewest permissions comes first.
    const roles = ROLES.filter((role) => canManageRole(actor, role)).reverse()

    return (
        <RouteSheet
            title={title}
            subtitle={subtitle}
            footer={
                <RequestBar
                    task={task}
                    label={submitLabel}
                    onPress={handleSubmit((access) =>
                        task.runTask(() => onSubmit(access)),
                    )}
                />
            }
        >
            <ScrollView>
                <View role="radiogroup" aria-label={t('members.role')}>
                    {roles.map((role) => (
                        <RadioRow
                            key={role}
                            title={t(`common.roles.${role}`)}
                            subtitle={t(`members.roleSummaries.${role}`)}
                            isChecked={role === roleField.value}
                            onPress={() => {
                                roleField.onChange(role)
                            }}
                        />
                    ))}
                </View>
            </ScrollView>
            <PageBlock style={styles.homeSite}>
                <SelectField
                    isOnSheet
                    label={t('members.homeSite')}
                    options={siteOptions}
                    value={siteField.value ?? null}
                    errorMessage={
                        siteState.error && t('members.homeSiteRequired')
                    }
                    onChange={siteField.onChange}
                />
                {renderWarning?.(roleField.value)}
            </PageBlock>
        </RouteSheet>
    )
}

const styles = StyleSheet.create({
    homeSite: { paddingTop: 12 },
})
