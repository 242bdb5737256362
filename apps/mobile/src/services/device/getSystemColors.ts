import type { AppearanceService } from '../system'

/** iOS has no Material You colours. Android loads getSystemColors.android.ts. */
export const getSystemColors: AppearanceService['getSystemColors'] = () => null
