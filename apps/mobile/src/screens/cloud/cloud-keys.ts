/** The start of the key of each listing, so that a deletion can refresh them all. */
export const LISTINGS_KEY = ['cloud', 'listings'];
