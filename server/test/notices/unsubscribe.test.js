import assert from 'node:assert/strict';
import { readdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import test from 'node:test';
import { HOUR } from '#core';
import { mailFolder } from '../../src/platform/mail/savedMail.js';
import { book, sendQuote, sendRequest } from '../support/people.js';
import { quietScene, SOON, to } from './scene.js';

const oneClick = { 'List-Unsubscribe': 'One-Click' };
const wantsMail = async (person) => (await person.get('/me')).mailNotices;

test('one click stops the notices and no other mail, and opening the link changes nothing', async (t) => {
  const { server, passenger, a, b, after } = await quietScene(t);
  await b.patch('/me', { locale: 'it' });
  await sendRequest(passenger);
  const notices = await after(SOON);
  const [forA, forB] = [a, b].map((driver) => to(driver, notices)[0]);
  assert.ok(forA.text.includes(`Stop these e-mails: ${forA.unsubscribe}`));
  const folder = mailFolder(server.context.settings);
  const saved = await readFile(join(folder, (await readdir(folder)).sort().at(-1)), 'utf8');
  assert.match(
    saved,
    /^List-Unsubscribe: <http\S+>\r\nList-Unsubscribe-Post: List-Unsubscribe=One-Click\r$/m,
  );

  await server.restart();
  assert.match(
    await (await fetch(forA.unsubscribe)).text(),
    /Stop these e-mails\?.*method="post"/s,
  );
  assert.match(
    await (await fetch(forB.unsubscribe)).text(),
    /lang="it.*Non vuoi più queste e-mail\?/s,
  );
  assert.deepEqual([await wantsMail(a), await wantsMail(b)], [true, true]);

  const multipart = new FormData();
  multipart.set(...Object.entries(oneClick)[0]);
  for (const [{ unsubscribe }, body] of [
    [forA, new URLSearchParams(oneClick)],
    [forA, undefined],
    [forB, multipart],
  ]) {
    assert.equal(
      (await fetch(unsubscribe, { method: 'POST', body, redirect: 'manual' })).status,
      200,
    );
  }
  assert.deepEqual([await wantsMail(a), await wantsMail(b)], [false, false]);

  await b.patch('/me', { mailNotices: true });
  const request = await sendRequest(passenger);
  assert.deepEqual(
    (await after(HOUR)).map((notice) => notice.to),
    [b.email],
  );
  await book(passenger, a, await sendQuote(a, request));
  assert.equal(to(a, await server.mails()).length, 1);
});

test("a link with another person's id, or cut short, stops nothing", async (t) => {
  const { passenger, a, b, after } = await quietScene(t);
  await sendRequest(passenger);
  const [{ unsubscribe }] = to(a, await after(SOON));
  for (const url of [unsubscribe.replace(a.id, b.id), unsubscribe.slice(0, -1)]) {
    const response = await fetch(url, { method: 'POST', headers: { 'accept-language': 'it' } });
    assert.equal(response.status, 404);
    assert.match(await response.text(), /Questo link non funziona/);
  }
  assert.deepEqual([await wantsMail(a), await wantsMail(b)], [true, true]);
});
