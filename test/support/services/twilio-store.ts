import { randomBytes } from 'node:crypto';

export const newSid = (prefix) => prefix + randomBytes(16).toString('hex');

/** Twilio keeps conversations in Sync objects (documents, lists and maps), whose changes it pushes to clients. */
export function createStore(onEvent) {
  const objects = new Map();
  const conversations = new Map();
  const users = new Set();
  let lastEventId = 0;

  function add(sid, type, mayRead, data = undefined) {
    if (!objects.has(sid)) objects.set(sid, { sid, type, mayRead, data, items: new Map(), log: [] });
    return objects.get(sid);
  }

  function announce(object, change, fields) {
    const event = { ...fields, id: ++lastEventId, [`${object.type}_sid`]: object.sid, date_created: new Date() };
    object.log.push({ event_type: `${object.type}_${change}`, event });
    onEvent(object, object.log.at(-1));
  }

  function put(object, key, data) {
    object.items.set(key, { key, data, last_event_id: lastEventId + 1 });
    announce(object, 'item_added', { item_key: key, item_index: key, item_data: data });
  }

  function take(object, key) {
    object.items.delete(key);
    announce(object, 'item_removed', { item_key: key });
  }

  /** Twilio makes a user when it first meets an identity. */
  function userOf(identity) {
    users.add(identity);
    const isOwner = (reader) => reader === identity;
    const info = add(`${identity}.info`, 'map', isOwner);
    for (const key of ['friendlyName', 'attributes'])
      info.items.set(key, { key, data: { value: '{}' }, last_event_id: 0 });
    return { info, channels: add(`${identity}.channels`, 'map', isOwner) };
  }

  function create(uniqueName) {
    const sid = newSid('CH');
    const participants = new Map();
    const messages = [];
    const members = () => [...participants.values()];
    const isMember = (reader) => members().includes(reader);
    const names = { channel: `${sid}.channel`, messages: `${sid}.messages`, roster: `${sid}.roster` };
    const list = add(names.messages, 'list', isMember);
    const roster = add(names.roster, 'map', isMember);
    add(names.channel, 'document', isMember, { ...names, uniqueName, attributes: '{}' });

    const conversation = {
      sid,
      uniqueName,
      names,
      participants,
      messages,
      members,
      isClosed: false,
      join(identity) {
        const participantSid = newSid('MB');
        participants.set(participantSid, identity);
        put(roster, participantSid, { identity, attributes: '{}' });
        put(userOf(identity).channels, sid, { ...names, status: 'joined' });
        return participantSid;
      },
      leave(participantSid) {
        // Not `userOf`, which would bring back a user who was deleted.
        const channels = objects.get(`${participants.get(participantSid)}.channels`);
        participants.delete(participantSid);
        take(roster, participantSid);
        take(channels, sid);
      },
      say(author, body, attributes) {
        const index = messages.push({ author, body, attributes: JSON.parse(attributes) }) - 1;
        put(list, index, { sid: newSid('IM'), author, text: body, attributes });
        return index;
      },
      remove() {
        for (const participantSid of [...participants.keys()]) conversation.leave(participantSid);
        conversations.delete(sid);
      },
    };
    conversations.set(sid, conversation);
    return conversation;
  }

  const all = () => [...conversations.values()];
  const find = (name) => all().find(({ sid, uniqueName }) => sid === name || uniqueName === name);
  return { objects, users, userOf, create, all, find, lastEventId: () => lastEventId };
}
