import type { CreateTableBuilder, Kysely } from 'kysely';
import { belongsTo, key, required } from './columns.ts';

function listingColumns(table: CreateTableBuilder<string, string>): CreateTableBuilder<string, string> {
  return table
    .addColumn('sourceId', 'text')
    .addColumn('name', 'text', required)
    .addColumn('nameEn', 'text', required)
    .addColumn('category', 'text', required)
    .addColumn('type', 'text', required)
    .addColumn('description', 'text', required)
    .addColumn('address', 'text', required)
    .addColumn('phone', 'text', required)
    .addColumn('website', 'text', required)
    .addColumn('hours', 'text', required)
    .addColumn('cuisine', 'text', required)
    .addColumn('diet', 'text', required)
    .addColumn('audioUrl', 'text')
    .addColumn('lat', 'double precision', required)
    .addColumn('lon', 'double precision', required)
    .addColumn('edited', 'text', required)
    .addColumn('removedBy', 'text')
    .addColumn('version', 'integer', required);
}

export async function up({ schema }: Kysely<unknown>): Promise<void> {
  await schema
    .createTable('catalogueChanges')
    .addColumn('regionId', 'text', belongsTo('regions'))
    .addColumn('number', 'integer', required)
    .addColumn('stamp', 'text', required)
    .addColumn('osmDate', 'text')
    .addPrimaryKeyConstraint('catalogue_changes_order', ['regionId', 'number'])
    .execute();

  await schema
    .createTable('listings')
    .addColumn('id', 'text', key)
    .addColumn('regionId', 'text', belongsTo('regions'))
    .$call(listingColumns)
    .execute();
  await schema.createIndex('listings_changed').on('listings').columns(['regionId', 'version', 'id']).execute();

  await schema
    .createTable('stagedListings')
    .addColumn('stageId', 'text', required)
    .addColumn('keepUntil', 'bigint', required)
    .addColumn('id', 'text', required)
    .addColumn('regionId', 'text', required)
    .$call(listingColumns)
    .addPrimaryKeyConstraint('staged_listings_key', ['stageId', 'id'])
    .execute();

  await schema
    .createTable('guides')
    .addColumn('id', 'text', key)
    .addColumn('regionId', 'text', belongsTo('regions'))
    .addColumn('title', 'text', required)
    .addColumn('summary', 'text', required)
    .addColumn('body', 'text', required)
    .addColumn('imageUrls', 'text', required)
    .addColumn('businessIds', 'text', required)
    .addColumn('audioUrl', 'text')
    .addColumn('status', 'text', required)
    .addColumn('version', 'integer', required)
    .execute();
  await schema.createIndex('guides_changed').on('guides').columns(['regionId', 'version']).execute();

  await schema
    .createTable('favourites')
    .addColumn('userId', 'text', belongsTo('users'))
    .addColumn('listingId', 'text', belongsTo('listings'))
    .addPrimaryKeyConstraint('favourites_once', ['userId', 'listingId'])
    .execute();
}
