import { once } from 'es-toolkit';
import { systemApi } from '../../../contract/system.ts';
import type { Feature } from '../../feature.ts';
import { describeApi } from '../../http/openapi.ts';
import { type Route, route } from '../../http/route.ts';
import { VERSION } from '../../version.ts';

export function createSystemFeature(others: Feature[]): Feature {
  const describe = once(() => {
    const all = [...others.flatMap((feature) => feature.routes), ...routes];
    return describeApi(
      all.map(({ endpoint }) => endpoint),
      VERSION,
    );
  });
  const routes: Route[] = [
    route(systemApi.health, async () => ({ status: 'ok' as const })),
    route(systemApi.settings, async ({ mail, settings, demo, providers }) => ({
      canSendMail: mail !== undefined,
      termsUrl: settings.TERMS_URL,
      supportContact: settings.SUPPORT_CONTACT,
      retentionDays: settings.RETENTION_DAYS,
      demo,
      ...Object.assign({}, ...providers.map((each) => each.publicSettings)),
    })),
    route(systemApi.openApi, async () => describe()),
  ];
  return { routes };
}
