import type { ReactNode } from 'react'
import { PhotoImage } from './PhotoImage'
import { PhotoPlaceholder } from './PhotoPlaceholder'

interface LargePhotoProps {
    readonly photoKey: string
    readonly onLoad?: (aspectRatio: number) => void
}

/** The thumbnail is usually cached by a list, so it shows at once and without a connection. */
export function LargePhoto(props: LargePhotoProps): ReactNode {
    return (
        <>
            <PhotoImage
                {...props}
                size="thumbnail"
                fallback={<PhotoPlaceholder hasText />}
            />
            <PhotoImage {...props} size="full" />
        </>
    )
}
