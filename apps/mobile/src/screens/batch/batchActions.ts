import { canStartAction, type Actor, type Item } from '@tapcrib/domain'

/** In the order of the buttons. The last one that applies is the primary action. */
export const BATCH_ACTIONS = [
    { name: 'move', type: 'move_item', icon: 'truck-outline' },
    { name: 'return', type: 'return_item', icon: 'keyboard-return' },
    {
        name: 'assign',
        type: 'assign_item',
        icon: 'account-arrow-right-outline',
    },
] as const

export function hasBatchAction(actor: Actor, item: Item): boolean {
    return BATCH_ACTIONS.some(({ type }) => canStartAction(actor, type, item))
}
