import { Refusal, unreachable } from '@core/api/errors';
import { noop } from 'es-toolkit';
import { expect, test } from 'vitest';
import { buttons, newFormSender, requestIdFor, sendAs } from './requestIds';

const POST = { method: 'POST', url: '/api/open-matches', body: { note: '' } };
const TAKE = { method: 'PUT', url: '/api/club/events/1/place' };
const GIVE_UP = { ...TAKE, method: 'DELETE' };

/** The id that a request carries, which then fails like this or succeeds. */
async function idOf(sender, request, failure?) {
  let id;
  await sendAs(sender, async () => {
    id = requestIdFor(request);
    if (failure) throw failure;
  }).catch(noop);
  return id;
}

test('a form keeps its id until it is answered, even if it is changed', async () => {
  const form = newFormSender();
  const id = await idOf(form, POST, unreachable());
  expect(await idOf(form, { ...POST, body: { note: 'Bring balls' } })).toBe(id);
  expect(await idOf(form, POST)).not.toBe(id);
});

test.each(['invalid', 'too_many'])(
  'a retry refused as %s says nothing of the first try',
  async (code) => {
    const form = newFormSender();
    const id = await idOf(form, POST, unreachable());
    await idOf(form, POST, new Refusal(code, 'No.'));
    expect(await idOf(form, POST)).toBe(id);
  },
);

test('once told that the first try went through, a form may send a second', async () => {
  const form = newFormSender();
  const id = await idOf(form, POST, unreachable());
  await idOf(form, POST, new Refusal('conflict', 'Your first try did go through.'));
  expect(await idOf(form, POST)).not.toBe(id);
});

test('a button pressed again after no answer is a retry', async () => {
  const id = await idOf(buttons, TAKE, unreachable());
  expect(await idOf(buttons, TAKE, unreachable())).toBe(id);
  expect(await idOf(buttons, TAKE)).toBe(id);
});

test.each([
  ['a button', buttons, undefined],
  ['a button that got no answer either', buttons, unreachable()],
  ['a form', newFormSender(), undefined],
])('a press is new again after %s may have undone it', async (_, sender, failure) => {
  const id = await idOf(buttons, TAKE, unreachable());
  await idOf(sender, GIVE_UP, failure);
  expect(await idOf(buttons, TAKE)).not.toBe(id);
});
