/** The code of a dong to go to. */
export type MapParams = {dong: string} | undefined;
/** The code of the province or district to list. Without one, the whole country. */
export type DongListParams = {territory?: string} | undefined;
