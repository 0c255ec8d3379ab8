export type MapParams = undefined;
export type DongListParams = undefined;
