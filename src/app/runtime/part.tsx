import { type ComponentType, lazy, type ReactNode, Suspense } from 'react';
import { useStore } from './context.ts';
import { Translated } from './language/Translated.tsx';
import { hasStarted } from './started.ts';

/** Something that one feature shows on another's screen. Its code loads once the first screen has been painted. */
/* @__NO_SIDE_EFFECTS__ */
export function part<Props extends object>(
  load: () => Promise<{ default: ComponentType<Props> }>,
): ComponentType<Props> {
  const Part = lazy(load);
  // biome-ignore lint/correctness/noComponentHookFactories: like `lazy`, it is called once, at module level
  return function LatePart(props: Props): ReactNode {
    return (
      useStore(hasStarted) && (
        <Suspense>
          <Translated>
            <Part {...props} />
          </Translated>
        </Suspense>
      )
    );
  };
}
