/** A browser's quota is its own to manage. */
export const reserve = {release() {}, async refill() {}};
