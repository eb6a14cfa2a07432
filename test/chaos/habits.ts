import { randomUUID } from 'node:crypto';
import { nextCallOrder } from '../../src/app/runtime/call-order.ts';
import { assistApi } from '../../src/contract/assist.ts';
import { chatApi } from '../../src/contract/chat.ts';
import { feedApi } from '../../src/contract/feed.ts';
import { safetyApi } from '../../src/contract/safety.ts';
import { BREAKDOWN } from '../support/assist.ts';

/** Under the daily caps, past which a refusal would be retried for ever. */
const MAX_REQUESTS = 15;
const MAX_REPORTS = 90;
const NEXT_STATUS = { accepted: 'en_route', en_route: 'resolved' };

/** What the servers have acknowledged. */
export function createLedger() {
  return { accepts: [], closes: [], posts: [], reports: [], requests: new Map() };
}

function openChatsOf({ timelines }) {
  return [...timelines.values()].filter(({ state }) => state.get().conversation?.status !== 'closed');
}

function travellerHabits(device, { ledger, pick, photo }) {
  const { id: userId, insist } = device;
  const othersPosts = (isRude) => ledger.posts.filter((post) => post.authorId !== userId && post.isRude === isRude);

  async function chat(attachment = undefined) {
    const [open] = openChatsOf(device);
    if (open) return device.write(open.id, attachment);
    device.open((await insist(chatApi.start, { body: { category: 'local' } })).reply);
  }

  async function close() {
    const [open] = openChatsOf(device);
    if (open?.state.get().conversation?.status !== 'active') return;
    device.open((await insist(chatApi.close, { params: { id: open.id } })).reply);
    ledger.closes.push(open.id);
  }

  async function post() {
    const isRude = ledger.posts.length % 2 === 1;
    const { reply } = await insist(feedApi.save, { params: { id: randomUUID() }, body: { text: 'A view' } });
    ledger.posts.push({ ...reply, isRude, smiles: new Set() });
  }

  async function smile() {
    const post = pick(othersPosts(false).slice(-5));
    if (!post) return;
    const smiles = !post.smiles.has(userId);
    await insist(smiles ? feedApi.smile : feedApi.unsmile, { params: { id: post.id }, query: nextCallOrder() });
    post.smiles[smiles ? 'add' : 'delete'](userId);
  }

  async function report() {
    const post = pick(othersPosts(true).slice(-5));
    if (!post || ledger.reports.filter(({ reporterId }) => reporterId === userId).length >= MAX_REPORTS) return;
    const { reply } = await insist(safetyApi.reportPost, { params: { id: post.id }, body: { reason: 'Rude' } });
    ledger.reports.push(reply);
  }

  async function askForHelp() {
    const own = [...ledger.requests.values()].filter(({ travellerId }) => travellerId === userId);
    if (own.length >= MAX_REQUESTS || own.some(({ status }) => status !== 'resolved')) return;
    const { reply } = await insist(assistApi.request, { params: { id: randomUUID() }, body: BREAKDOWN });
    // An operator may have heard of it first.
    if (!ledger.requests.has(reply.id)) ledger.requests.set(reply.id, reply);
  }

  const text = () => chat();
  return [text, text, text, text, text, () => chat(photo), close, post, smile, smile, smile, report, askForHelp];
}

function expertHabits(device, { ledger, pick }) {
  // All reach for the head of the queue, so that they race.
  async function accept() {
    const [first] = (await device.insist(chatApi.queue)).reply.items;
    const { reply } = first ? await device.insist(chatApi.accept, { params: first }) : {};
    if (!reply) return;
    ledger.accepts.push({ id: reply.id, staffId: device.id });
    device.open(reply);
    await device.write(reply.id);
  }

  async function answer() {
    const open = pick(openChatsOf(device));
    if (open) await device.write(open.id);
  }

  return [accept, answer];
}

function operatorHabits(device, { ledger, pick }) {
  async function move({ id }, status) {
    const { reply } = await device.insist(assistApi.setStatus, { params: { id }, body: { status } });
    if (reply) ledger.requests.set(id, reply);
    return reply;
  }

  async function accept() {
    const [first] = (await device.insist(assistApi.queue)).reply.items;
    if (first && (await move(first, 'accepted'))) ledger.accepts.push({ id: first.id, staffId: device.id });
  }

  async function advance() {
    const own = [...ledger.requests.values()].filter((each) => each.operatorId === device.id && !each.endedAt);
    const request = pick(own);
    if (request) await move(request, NEXT_STATUS[request.status]);
  }

  return [accept, advance, advance];
}

/** The things that someone in each role does, as often as they are listed. */
export const HABITS = { traveller: travellerHabits, local_expert: expertHabits, operator: operatorHabits };
