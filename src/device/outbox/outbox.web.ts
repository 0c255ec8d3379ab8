import type {Outbox, Outgoing} from './types';

let lastUrl = '';
const clear = () => URL.revokeObjectURL(lastUrl);

async function download(outgoing: Outgoing) {
  // Blobs live outside the JavaScript heap.
  const parts: Blob[] = [];
  await outgoing.fill(chunk => parts.push(new Blob([chunk])));
  clear();
  lastUrl = URL.createObjectURL(new Blob(parts, {type: outgoing.mimeType}));
  Object.assign(document.createElement('a'), {
    href: lastUrl,
    download: outgoing.name,
  }).click();
  return 'done' as const;
}

export const outbox: Outbox = {
  share: download,
  saveToFolder: download,
  saveToPhotos: download,
  clear,
};
