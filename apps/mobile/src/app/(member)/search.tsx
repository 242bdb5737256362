import type { ReactNode } from 'react'
import { SearchScreen } from '../../screens/scan/SearchScreen'

export default function SearchRoute(): ReactNode {
    return <SearchScreen />
}
