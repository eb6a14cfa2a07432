import DataLoader from 'dataloader';

/** Each size of batch is a statement that the database prepares and keeps. */
const MAX_BATCH = 32;

/** PostgreSQL's class of errors for a value that it cannot take, such as a number out of range. */
const isRefusedValue = (error: unknown): boolean =>
  error instanceof Error && 'code' in error && /^22...$/.test(String(error.code));

/**
 * Lets the calls of one turn of the event loop share their round trips. Nothing is remembered:
 * `run` starts after every call that it answers. It returns a result or an error for each item.
 * If the database refuses a value, each call runs again alone, so that only the one that gave it fails.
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
  const runAlone = (owner: Owner, item: Item): Promise<(Result | Error)[]> =>
    run(owner, [item]).catch((error: Error) => [error]);
  const runAll = (owner: Owner, items: readonly Item[]): Promise<(Result | Error)[]> =>
    run(owner, items).catch(async (error: unknown) => {
      if (items.length === 1 || !isRefusedValue(error)) throw error;
      return (await Promise.all(items.map((item) => runAlone(owner, item)))).flat();
    });
  return (owner, item) => {
    const loader = loaders.get(owner) ?? new DataLoader<Item, Result>((items) => runAll(owner, items), options);
    loaders.set(owner, loader);
    return loader.load(item);
  };
}
