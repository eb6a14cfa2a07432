import { isEqual, pick } from 'es-toolkit';
import { PHONE_RULE, toInternational } from '../../../../contract/assist/phone.ts';
import { AssistDetails, type AssistRequest, type Corrections } from '../../../../contract/assist.ts';
import { type Draft, pinOf } from './draft.ts';

export const Typed = AssistDetails.extend({
  phone: AssistDetails.shape.phone.refine(toInternational, { error: PHONE_RULE }),
});

export interface Difference {
  /** The next changes to send. */
  corrections: Corrections | undefined;
  /** Whether the draft also holds something that cannot be sent as it is, such as half a number. */
  isUnfinished: boolean;
}

function positionOf(draft: Draft): Corrections['position'] {
  const pin = pinOf(draft);
  return pin ? { lat: pin.lat, lon: pin.lon, accuracyM: null } : draft.fix;
}

/** How the form differs from the request as it landed. One unfinished field holds up no other. */
export function differenceOf(draft: Draft, request: AssistRequest): Difference {
  const fields = Typed.keyof().options.map((name) => {
    const typed = Typed.shape[name].safeParse(draft[name]).data;
    return [name, name === 'phone' && typed ? toInternational(typed) : typed] as const;
  });
  const changed = fields.filter(([name, value]) => value !== undefined && value !== request[name]);
  const position = positionOf(draft);
  const hasMoved = position && !isEqual(position, pick(request, ['lat', 'lon', 'accuracyM']));
  const hasLostPin = request.placedByHand && !draft.pin && !draft.fix;
  return {
    // The position goes by itself, since it alone can be refused.
    corrections: changed.length > 0 ? Object.fromEntries(changed) : hasMoved ? { position } : undefined,
    isUnfinished: hasLostPin || fields.some(([, value]) => value === undefined),
  };
}
