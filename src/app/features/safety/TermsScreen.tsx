import { documentTextOutline, helpBuoyOutline } from 'ionicons/icons';
import type { ReactNode } from 'react';
import { msg, t } from '../../../contract/language/words.ts';
import { useServices } from '../../runtime/context.ts';
import { Card, List, Row, Section } from '../../ui/layout/List.tsx';
import { Screen } from '../../ui/layout/Screen.tsx';
import { useSupport } from './support.ts';

const RULES = [
  [msg('Be kind'), msg('No harassment, threats or hate, in posts or in chats.')],
  [msg('Keep it fit for everyone'), msg('No sexual, violent or illegal content, and no spam.')],
  [msg('Share only what is yours'), msg('Posts are public. Leave out other people’s private details and pictures.')],
  [
    msg('Keep help free for those who need it'),
    msg('Never make a false request for medical, roadside or emergency help.'),
  ],
] as const;

export default function TermsScreen(): ReactNode {
  const { termsUrl } = useServices().settings;
  const support = useSupport();
  return (
    <Screen title={t('Rules and support')} back="/">
      <Section title={t('Community rules')}>
        <Card>
          {RULES.map(([rule, detail]) => (
            <div key={rule()}>
              <h3>{rule()}</h3>
              <p>{detail()}</p>
            </div>
          ))}
        </Card>
        <p className="soft">
          {t(
            'You can report a post, a user or a chat, and block a user. Editors remove what breaks these rules, and may suspend its author. Medical, roadside and emergency help are never taken away.',
          )}
        </p>
      </Section>
      <List>
        {termsUrl && <Row icon={documentTextOutline} title={t('Terms of use')} href={termsUrl} />}
        {support && (
          <Row
            icon={helpBuoyOutline}
            title={t('Contact support')}
            detail={<bdi dir="ltr">{support.label}</bdi>}
            href={support.href}
          />
        )}
      </List>
    </Screen>
  );
}
