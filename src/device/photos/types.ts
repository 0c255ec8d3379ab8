/** The app's own copies of photos, by file name. */
export type PhotoStore = {
  /** Takes over a temporary image. */
  keep(temporaryUri: string, fileName: string): Promise<void>;
  uriOf(fileName: string): Promise<string>;
  /** Removes every photo but those with these file names. */
  clear(except: ReadonlySet<string>): Promise<void>;
  /** Removes what picking left behind, such as originals with their EXIF data. */
  clearTemporary(): Promise<void>;
};
