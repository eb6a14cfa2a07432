import { groupBy, partition, range, uniq, uniqBy } from 'es-toolkit';
import { expect } from 'vitest';
import { assistApi } from '../../src/contract/assist.ts';
import { chatApi, MESSAGE_PAGE_SIZE } from '../../src/contract/chat.ts';
import { feedApi } from '../../src/contract/feed.ts';
import { mediaApi, mediaIdOf } from '../../src/contract/media.ts';

const idsOf = (records, key = 'id') => records.map((record) => record[key]).sort();
const bodyOf = ({ content, photo }) => (photo ? 'photo' : content.body);

async function expectOwnMessagesKept(device, stored) {
  const own = stored.filter(({ senderId }) => senderId === device.id);
  const numbered = (messages) => messages.map(({ id, seq }) => `${id} ${seq}`).sort();
  expect(numbered(own), 'what is stored is what was acknowledged').toEqual(numbered(device.acknowledged));

  // A photo that met a full disk is shown as not sent, and the messages after it go ahead.
  const isSetAside = ({ photo, failure }) => photo && failure?.code === 'storage_full';
  const [setAside, refused] = partition(device.outbox.unsent.get(), isSetAside);
  const queued = device.typed.filter((_, index) => !setAside.some(({ order }) => order === index + 1));
  expect(refused.filter(({ failure }) => failure?.code !== 'closed')).toEqual([]);
  for (const [id, typed] of Object.entries(groupBy(queued, (each) => each.conversationId))) {
    const isHere = ({ conversationId }) => conversationId === id;
    const sent = own.filter(isHere).map(({ kind, body }) => (kind === 'image' ? 'photo' : body));
    expect([...sent, ...refused.filter(isHere).map(bodyOf)], 'each once, in the order typed').toEqual(
      typed.map(({ body }) => body),
    );
  }
  for (const { body } of own.filter(({ kind }) => kind === 'image')) {
    const { reply } = await device.insist(mediaApi.read, { params: { id: mediaIdOf(body) } });
    expect(reply?.size, 'the photo can be read').toBeGreaterThan(100);
  }
}

async function expectScreensToAgree(device, messagesOf) {
  for (const { id, state } of device.timelines.values()) {
    const { conversation, messages } = state.get();
    const { status, version, expertId, lastSeq } = (await device.insist(chatApi.get, { params: { id } })).reply;
    const stored = messagesOf[id] ?? [];
    const rows = (list) => list.map(({ seq, id: messageId, body }) => [seq, messageId, body]);
    expect(stored.map(({ seq }) => seq)).toEqual(range(1, lastSeq + 1));
    expect(conversation).toMatchObject({ status, version, expertId });
    expect(rows(messages)).toEqual(rows(stored.slice(-Math.max(messages.length, MESSAGE_PAGE_SIZE))));
  }
}

async function expectFeedKept(read, ledger, deviceOf) {
  const [posts, smiles, reports] = await Promise.all(['posts', 'smiles', 'reports'].map(read));
  expect(idsOf(posts)).toEqual(idsOf(ledger.posts));
  expect(idsOf(reports)).toEqual(uniq(idsOf(ledger.reports)));
  for (const { id, authorId, smiles: smilers } of ledger.posts) {
    const isOfPost = ({ postId }) => postId === id;
    const reporters = uniqBy(ledger.reports.filter(isOfPost), ({ reporterId }) => reporterId);
    expect(reports.filter(isOfPost)).toHaveLength(reporters.length);
    expect(idsOf(smiles.filter(isOfPost), 'userId')).toEqual([...smilers].sort());
    const { reply } = await deviceOf(authorId).insist(feedApi.get, { params: { id } });
    expect(reply).toMatchObject({ smileCount: smilers.size, hidden: reporters.length >= 3 });
  }
}

/** Holds the database, and what the API now says, against what each device was told. Returns how much that was. */
export async function expectPromisesKept(sql, devices, ledger) {
  const read = (table) => sql.selectFrom(table).selectAll().execute();
  const deviceOf = (id) => devices.find((device) => device.id === id);
  const messages = (await read('messages')).sort((a, b) => a.seq - b.seq);
  const messagesOf = groupBy(messages, ({ conversationId }) => conversationId);
  for (const device of devices) {
    await expectOwnMessagesKept(device, messages);
    await expectScreensToAgree(device, messagesOf);
  }

  // A roadside chat follows its request. The crowd is in Porto.
  const chats = (await read('conversations')).filter(({ category }) => category === 'local');
  const requests = (await read('assistRequests')).filter(({ regionId }) => regionId === 'porto');
  const taken = [...chats, ...requests].flatMap((record) => {
    const staffId = record.expertId ?? record.operatorId;
    return staffId ? `${record.id} ${staffId}` : [];
  });
  const won = uniq(ledger.accepts.map(({ id, staffId }) => `${id} ${staffId}`));
  expect(won.sort(), 'each has the one winner who was told so').toEqual(taken.sort());
  expect(idsOf(chats.filter(({ status }) => status === 'closed'))).toEqual([...ledger.closes].sort());

  expect(idsOf(requests)).toEqual([...ledger.requests.keys()].sort());
  for (const { id, travellerId, status, operatorId } of ledger.requests.values()) {
    const { reply } = await deviceOf(travellerId).insist(assistApi.get, { params: { id } });
    expect(reply).toMatchObject({ status, operatorId });
  }
  await expectFeedKept(read, ledger, deviceOf);

  return {
    messages: messages.length,
    photos: messages.filter(({ kind }) => kind === 'image').length,
    accepts: won.length,
    smiles: (await read('smiles')).length,
    reports: ledger.reports.length,
    requests: requests.length,
  };
}
