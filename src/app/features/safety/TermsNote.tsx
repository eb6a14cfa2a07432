import type { ReactNode } from 'react';
import { useServices } from '../../runtime/context.ts';
import { Pressable } from '../../ui/controls/Pressable.tsx';

export default function TermsNote(): ReactNode {
  const { termsUrl } = useServices().settings;
  return (
    <p className="soft">
      By signing up you accept the{' '}
      {termsUrl && (
        <>
          <Pressable href={termsUrl}>terms of use</Pressable> and the{' '}
        </>
      )}
      <Pressable to="/terms">community rules</Pressable>, which allow no abuse and no objectionable content.
    </p>
  );
}
