export interface EditingTables {
  /** What the last sheet, and the last edited export, said of a listing. */
  importedRows: {
    listingId: string;
    kind: 'sheet' | 'export';
    regionId: string;
    /** Tells one sheet from another, or one person's copy of an export from another's. */
    file: string;
    /** The row's id in its sheet, or empty. */
    ownId: string;
    /** A JSON object of the fields that the file gave. */
    fields: string;
  };
}
