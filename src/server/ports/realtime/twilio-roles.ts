import { compact, isEqual, uniq } from 'es-toolkit';
import type { RoleInstance } from 'twilio/lib/rest/conversations/v1/service/role.js';
import type { TwilioApi } from './twilio-api.ts';

export type DefaultRole = Pick<RoleInstance, 'sid' | 'friendlyName' | 'type' | 'permissions'>;

/** Only the server creates, joins and sends. A role must list something, so each keeps a harmless permission. */
const PERMISSIONS = { service: ['editOwnUserInfo'], conversation: ['editOwnMessageAttributes'] };

export function isLocked({ type, permissions }: DefaultRole): boolean {
  return isEqual(permissions, PERMISSIONS[type]);
}

/** The roles that Twilio gives to a new user, a participant and a conversation's creator. */
export async function readDefaultRoles({ service }: TwilioApi): Promise<DefaultRole[]> {
  const defaults = await service.configuration().fetch();
  const sids = [
    defaults.defaultChatServiceRoleSid,
    defaults.defaultConversationRoleSid,
    defaults.defaultConversationCreatorRoleSid,
  ];
  const roles = await Promise.all(uniq(compact(sids)).map((sid) => service.roles(sid).fetch()));
  return roles.map(({ sid, friendlyName, type, permissions }) => ({ sid, friendlyName, type, permissions }));
}

/** Changes them in place, so that those who hold them already are covered too. Resolves with what Twilio then reports. */
export async function lockDefaultRoles(api: TwilioApi): Promise<DefaultRole[]> {
  for (const { sid, type } of await readDefaultRoles(api)) {
    await api.service.roles(sid).update({ permission: PERMISSIONS[type] });
  }
  return readDefaultRoles(api);
}
