import { yupResolver } from '@hookform/resolvers/yup'
import { payloadSchemas, type ActionPayload } from '@tapcrib/domain'
import { useForm, type UseFormReturn } from 'react-hook-form'

export type ItemFormValues = ActionPayload<'create_item'>
export type ItemForm = UseFormReturn<ItemFormValues>

export function useItemForm(defaultValues: ItemFormValues): ItemForm {
    return useForm<ItemFormValues>({
        resolver: yupResolver(payloadSchemas.create_item),
        defaultValues,
    })
}
