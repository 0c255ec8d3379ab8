/** A file that the walker has asked to take out of the app. */
export type Outgoing = {
  name: string;
  mimeType: string;
  fill(write: (chunk: string | Uint8Array<ArrayBuffer>) => void): Promise<void>;
};

export type Outbox = {
  share(outgoing: Outgoing): Promise<'done'>;
  saveToFolder(outgoing: Outgoing): Promise<'done' | 'cancelled'>;
  saveToPhotos(outgoing: Outgoing): Promise<'done' | 'denied'>;
  /** Removes the app's own copy of the last file. */
  clear(): void;
};
