export interface LicensedPackage {
    name: string
    /** An SPDX expression. */
    licence: string
    /** Indexes into `LicenceData.paragraphs`. Empty if the text is unknown. */
    paragraphIndexes: number[]
}

/** Most licence texts differ only in their copyright line, so each paragraph is stored once. */
export interface LicenceData {
    packages: LicensedPackage[]
    paragraphs: string[]
}
