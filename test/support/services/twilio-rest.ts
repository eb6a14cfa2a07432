import { newSid } from './twilio-store.ts';

export const failure = (status, code, message) => [status, { status, code, message }];
const MISSING = failure(404, 20404, 'The requested resource was not found');
const DELETED = [204];

export function defaultRoles() {
  const role = (friendly_name, type, ...permissions) => ({ sid: newSid('RL'), friendly_name, type, permissions });
  return [
    role('service user', 'service', 'createConversation', 'joinConversation', 'editOwnUserInfo'),
    role('channel user', 'conversation', 'sendMessage', 'sendMediaMessage', 'leaveConversation'),
    role('channel admin', 'conversation', 'addParticipant', 'sendMessage', 'deleteConversation'),
  ];
}

function answerInConversation(conversation, route, participantSid, form) {
  if (conversation.isClosed && route.startsWith('POST')) return failure(400, 50377, 'Conversation is closed');
  switch (route) {
    case 'DELETE':
      conversation.remove();
      return DELETED;
    case 'GET Participants': {
      const participants = [...conversation.participants].map(([sid, identity]) => ({ sid, identity }));
      return [200, { participants, meta: { key: 'participants', next_page_url: null } }];
    }
    case 'POST Participants':
      if (conversation.members().includes(form.get('Identity')))
        return failure(409, 50433, 'Participant already exists');
      return [201, { sid: conversation.join(form.get('Identity')) }];
    case 'DELETE Participants':
      if (!conversation.participants.has(participantSid)) return MISSING;
      conversation.leave(participantSid);
      return DELETED;
    case 'POST Messages':
      if (form.get('Body').length > 1600) return failure(400, 50504, 'Message body too long');
      if (Buffer.byteLength(form.get('Attributes')) > 4096) return failure(400, 50506, 'Attributes too long');
      return [
        201,
        { index: conversation.say(form.get('Author') ?? 'system', form.get('Body'), form.get('Attributes')) },
      ];
    default:
      return MISSING;
  }
}

/** Answers a call below `/v1/Services/{sid}` with a status and a body, after Twilio's OpenAPI document. */
export function answerRest({ store, roles }, method, [resource, id, part, partId], form) {
  if (resource === 'Conversations' && id) {
    const conversation = store.find(id);
    return conversation ? answerInConversation(conversation, `${method} ${part ?? ''}`.trim(), partId, form) : MISSING;
  }
  const role = roles.find(({ sid }) => sid === id);
  switch (`${method} ${resource}`) {
    case 'POST Conversations':
      if (store.find(form.get('UniqueName')))
        return failure(409, 50353, 'Conversation with provided unique name exists');
      return [201, { sid: store.create(form.get('UniqueName')).sid }];
    case 'DELETE Users':
      return store.users.delete(id) ? DELETED : MISSING;
    case 'GET Configuration':
      return [
        200,
        {
          default_chat_service_role_sid: roles[0].sid,
          default_conversation_role_sid: roles[1].sid,
          default_conversation_creator_role_sid: roles[2].sid,
        },
      ];
    case 'POST Roles':
      role.permissions = form.getAll('Permission');
      return [200, role];
    case 'GET Roles':
      return [200, role];
    default:
      return MISSING;
  }
}
