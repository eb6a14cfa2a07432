// Writes the stored data set of this version: npx tsx test/stored/make.ts
import { randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { escalationApi } from '../../src/contract/assist/escalation.ts';
import { emergencyApi } from '../../src/contract/emergency.ts';
import { exploreApi } from '../../src/contract/explore/api.ts';
import { osmImportApi } from '../../src/contract/map/osm-import.ts';
import { safetyApi } from '../../src/contract/safety.ts';
import { staffingApi } from '../../src/contract/staffing.ts';
import { backUp } from '../../src/server/backup/back-up.ts';
import { stageRows } from '../../src/server/features/explore/staging.ts';
import { holdingFiles } from '../../src/server/features/media/index.ts';
import { VERSION } from '../../src/server/version.ts';
import { cardOf, offerTip } from '../support/answers.ts';
import { requestHelp, setStatus } from '../support/assist.ts';
import { contentsOf } from '../support/backups.ts';
import { addGuide, addListing } from '../support/editing.ts';
import { post, postPhoto, report, smile } from '../support/posts.ts';
import { startPushService } from '../support/push-service.ts';
import { startNominatim } from '../support/services/nominatim.ts';
import { startTwilio } from '../support/services/twilio.ts';
import { smallOsm } from '../support/small-osm.ts';
import { publishWalk } from '../support/walks.ts';
import { PORTO, startWorld } from '../support/world.ts';

async function addContent(world, editor) {
  const params = { id: 'porto' };
  const osm = smallOsm();
  const { id } = await editor.api(osmImportApi.start, { params, body: { from: 'file', sizeBytes: osm.length } });
  await editor.api(osmImportApi.sendPart, { params: { id, index: 0 }, file: new Blob([osm]) });
  await world.advance();
  const numbers = { general: '112', police: '', ambulance: '', fire: '', serviceRadiusKm: 100 };
  await editor.api(emergencyApi.confirm, { params, body: numbers });
  await addGuide(editor, { status: 'published' });
  await publishWalk(world, editor);
  // As an import that is under way leaves it.
  const rows = await world.ctx.db.sql.selectFrom('listings').selectAll().execute();
  await stageRows(world.ctx.db, { stageId: randomUUID(), keepUntil: world.clock.now() }, rows);
  return addListing(editor, { name: 'Test bakery' });
}

async function addHelp(world, { traveller, expert, chat }, listing) {
  await traveller.send(chat, 'Olá 👋🏽');
  await traveller.send(chat, { kind: 'location', ...PORTO });
  await expert.send(chat, cardOf(listing));
  await offerTip({ expert, chat });
  await expert.api(staffingApi.saveReply, { params: { id: randomUUID() }, body: { text: 'Hello' } });
  await setStatus(await world.person('operator'), await requestHelp(traveller), 'accepted');
  const medical = await world.activeChat('medical');
  await medical.expert.api(escalationApi.escalate, { params: medical.chat });
}

async function addFeed(traveller, reader) {
  await smile(reader, await postPhoto(traveller));
  const other = await post(reader, { text: 'Reported once' });
  await report(traveller, other);
  await reader.api(safetyApi.reportUser, { params: traveller, body: { reason: 'Spam' } });
}

const file = join(import.meta.dirname, `${VERSION}.tar`);
if (existsSync(file)) throw new Error(`${file} exists, and a released set never changes. Set a new version first.`);

const services = await Promise.all([startPushService(), startNominatim(), startTwilio()]);
const world = await startWorld({ environment: Object.assign({}, ...services.map((each) => each.environment)) });
try {
  // The traveller comes first, since the test signs in as person1@example.org.
  const active = await world.activeChat();
  const [editor, reader, loner] = [
    await world.person('editor', { admin: true }),
    await world.person(),
    await world.person(),
  ];
  const listing = await addContent(world, editor);
  await addHelp(world, active, listing);
  await addFeed(active.traveller, reader);
  await active.traveller.api(exploreApi.addFavourite, { params: listing, query: { sender: randomUUID(), seq: 1 } });
  await loner.api(safetyApi.block, { params: reader });
  // Nothing ever notifies this account, so a server that opens the set posts nowhere.
  await services[0].subscribe(loner);
  await world.ctx.geocoder.cityAt(PORTO);
  await world.advance();

  const contents = await holdingFiles(world.ctx, () => contentsOf(world.ctx, []));
  const empty = Object.keys(contents).filter((table) => contents[table].length === 0);
  if (empty.length > 0) throw new Error(`Make this script put a row in ${empty.join(', ')}`);
  console.log(await backUp(world.ctx, file));
} finally {
  await world.close();
  await Promise.all(services.map((each) => each.close()));
}
