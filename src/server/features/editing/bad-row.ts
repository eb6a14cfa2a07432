/** Says why one row cannot be imported. */
export class BadRow extends Error {}

/** A row that would undo someone's work, which an import does only when told to overwrite. */
export class HeldBack extends BadRow {}
