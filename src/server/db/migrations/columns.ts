import type { ColumnDefinitionBuilder } from 'kysely';

type Column = (column: ColumnDefinitionBuilder) => ColumnDefinitionBuilder;

export const key: Column = (column) => column.primaryKey().notNull();
export const required: Column = (column) => column.notNull();

export function refersTo(table: string): Column {
  return (column) => column.references(`${table}.id`).notNull();
}

export function mayReferTo(table: string): Column {
  return (column) => column.references(`${table}.id`);
}

/** The row goes when the one that it refers to is deleted. */
export function belongsTo(table: string): Column {
  return (column) => column.references(`${table}.id`).onDelete('cascade').notNull();
}
