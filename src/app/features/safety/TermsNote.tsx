import type { ReactNode } from 'react';
import { t } from '../../../contract/language/words.ts';
import { useServices } from '../../runtime/context.ts';
import { PART, withPart } from '../../runtime/language/with-part.tsx';
import { Pressable } from '../../ui/controls/Pressable.tsx';

/** Holds the place of a second link, which a language may put before or after the first. */
const OTHER_PART = '\ufff9';

export default function TermsNote(): ReactNode {
  const { termsUrl } = useServices().settings;
  const rules = <Pressable to="/terms">{t('community rules [in: you accept the community rules]')}</Pressable>;
  if (!termsUrl) {
    const sentence = t('By signing up you accept the {rules}, which allow no abuse and no objectionable content.', {
      rules: PART,
    });
    return <p className="soft">{withPart(sentence, rules)}</p>;
  }
  const terms = <Pressable href={termsUrl}>{t('terms of use [in: you accept the terms of use]')}</Pressable>;
  const sentence = t(
    'By signing up you accept the {terms} and the {rules}, which allow no abuse and no objectionable content.',
    { terms: OTHER_PART, rules: PART },
  );
  const [before = '', after = ''] = sentence.split(OTHER_PART);
  const withRules = (half: string): ReactNode => (half.includes(PART) ? withPart(half, rules) : half);
  return (
    <p className="soft">
      {withRules(before)}
      {terms}
      {withRules(after)}
    </p>
  );
}
