/** Says why one row cannot be imported. */
export class BadRow extends Error {}
