import DataLoader from 'dataloader';

/** Each size of batch is a statement that the database prepares and keeps. */
const MAX_BATCH = 32;

/**
 * Lets the calls of one turn of the event loop share their round trips. Nothing is remembered:
 * `run` starts after every call that it answers. It returns a result or an error for each item.
 */
export function batched<Owner extends object, Item, Result>(
  run: (owner: Owner, items: readonly Item[]) => Promise<(Result | Error)[]>,
): (owner: Owner, item: Item) => Promise<Result> {
  const loaders = new WeakMap<Owner, DataLoader<Item, Result>>();
  const options = {
    cache: false,
    maxBatchSize: MAX_BATCH,
    batchScheduleFn: (start: () => void) => setImmediate(start),
  };
  return (owner, item) => {
    const loader = loaders.get(owner) ?? new DataLoader<Item, Result>((items) => run(owner, items), options);
    loaders.set(owner, loader);
    return loader.load(item);
  };
}
