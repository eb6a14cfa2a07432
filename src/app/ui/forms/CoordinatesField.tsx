import { type ReactNode, useEffect, useEffectEvent, useRef, useState } from 'react';
import { readCoordinates } from '../../../contract/geo/coordinates.ts';
import { formatPosition, type Position } from '../../../contract/geo.ts';
import { msg, t } from '../../../contract/language/words.ts';
import { Field } from './Form.tsx';

const HINT = msg('Tap the map, type the latitude and longitude, or paste a map’s link.');

interface CoordinatesFieldProps {
  /** Shows how to write them. */
  example: Position;
  value: Position | undefined;
  onChange(position: Position | undefined): void;
  error?: string;
}

const textOf = (position: Position | undefined): string => (position ? formatPosition(position) : '');

/** Its text and its value always agree: while the text cannot be read there is no value, and its form is not sent. */
export function CoordinatesField({ example, value, onChange, error }: CoordinatesFieldProps): ReactNode {
  const input = useRef<HTMLInputElement>(null);
  const [typed, setTyped] = useState<string>();
  const [isTyping, setIsTyping] = useState(false);
  const reading = typed?.trim() ? readCoordinates(typed, formatPosition(example)) : undefined;
  const fault = reading?.fault?.() ?? '';
  const shown = textOf(value);

  useEffect(() => input.current?.setCustomValidity(fault), [fault]);
  const followPin = useEffectEvent((pin: string) => pin !== textOf(reading?.value) && setTyped(undefined));
  useEffect(() => void followPin(shown), [shown]);

  function type(text: string, isPasted: boolean): void {
    setTyped(text);
    setIsTyping(!isPasted);
    onChange(readCoordinates(text).value);
  }

  return (
    <Field
      label={t('Coordinates')}
      hint={reading?.value && typed !== shown ? t('Read as {coordinates}.', { coordinates: shown }) : HINT()}
      error={fault && !isTyping ? fault : error}
    >
      {(control) => (
        <input
          {...control}
          ref={input}
          dir="ltr"
          autoComplete="off"
          autoCorrect="off"
          spellCheck={false}
          value={typed ?? shown}
          onChange={({ target, nativeEvent }) =>
            type(target.value, (nativeEvent as InputEvent).inputType === 'insertFromPaste')
          }
          onBlur={() => setIsTyping(false)}
          onInvalid={() => setIsTyping(false)}
        />
      )}
    </Field>
  );
}
