import { documentTextOutline, helpBuoyOutline } from 'ionicons/icons';
import type { ReactNode } from 'react';
import { useServices } from '../../runtime/context.ts';
import { Card, List, Row, Section } from '../../ui/layout/List.tsx';
import { Screen } from '../../ui/layout/Screen.tsx';
import { useSupport } from './support.ts';

const RULES = {
  'Be kind': 'No harassment, threats or hate, in posts or in chats.',
  'Keep it fit for everyone': 'No sexual, violent or illegal content, and no spam.',
  'Share only what is yours': 'Posts are public. Leave out other people’s private details and pictures.',
  'Keep help free for those who need it': 'Never make a false request for medical, roadside or emergency help.',
};

export default function TermsScreen(): ReactNode {
  const { termsUrl } = useServices().settings;
  const support = useSupport();
  return (
    <Screen title="Rules and support" back="/">
      <Section title="Community rules">
        <Card>
          {Object.entries(RULES).map(([rule, detail]) => (
            <div key={rule}>
              <h3>{rule}</h3>
              <p>{detail}</p>
            </div>
          ))}
        </Card>
        <p className="soft">
          You can report a post, a user or a chat, and block a user. Editors remove what breaks these rules, and may
          suspend its author. Medical, roadside and emergency help are never taken away.
        </p>
      </Section>
      <List>
        {termsUrl && <Row icon={documentTextOutline} title="Terms of use" href={termsUrl} />}
        {support && <Row icon={helpBuoyOutline} title="Contact support" detail={support.label} href={support.href} />}
      </List>
    </Screen>
  );
}
