import { router } from 'expo-router'

export function openItem(itemId: string): void {
    router.navigate(`/items/${itemId}`)
}
