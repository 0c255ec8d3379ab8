import type {Inbox} from './types';

function pick(): Promise<File | undefined> {
  return new Promise(resolve => {
    const input = Object.assign(document.createElement('input'), {
      type: 'file',
    });
    input.onchange = input.oncancel = () => resolve(input.files?.[0]);
    input.click();
  });
}

export const inbox: Inbox = {
  clear() {},

  async open(take) {
    const file = await pick();
    if (!file) return null;
    return take({
      size: file.size,
      read: async (offset, length) =>
        new Uint8Array(await file.slice(offset, offset + length).arrayBuffer()),
    });
  },
};
