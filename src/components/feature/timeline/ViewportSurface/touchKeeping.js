/** On a phone, a touch stays with the surface by itself. */
export const touchKeeping = {};
