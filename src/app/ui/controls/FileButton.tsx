import { type ComponentProps, type ReactNode, useRef } from 'react';
import { Button } from './Button.tsx';

interface FileButtonProps extends ComponentProps<typeof Button> {
  /** Leave it out for types that phones do not know, such as GPX, or they grey those files out. */
  accept?: string;
  onPick(file: File): void;
}

/** Opens the system's file picker, on phones too. */
export function FileButton({ accept, onPick, ...button }: FileButtonProps): ReactNode {
  const input = useRef<HTMLInputElement>(null);
  return (
    <>
      <Button {...button} onClick={() => input.current?.click()} />
      <input
        ref={input}
        hidden
        type="file"
        accept={accept}
        onChange={({ target }) => {
          const file = target.files?.[0];
          // So that the same file can be picked again once it is fixed.
          target.value = '';
          if (file) onPick(file);
        }}
      />
    </>
  );
}
