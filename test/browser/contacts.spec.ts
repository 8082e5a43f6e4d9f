import { askToConnect } from '../support/contacts';
import { agree, anaAndMarta, invite, withdraw } from '../support/invites';
import { expect, fill, openTab, press, shown, snap, test } from './fixtures';
import { button, TUESDAY } from './planning';

test('three unseen requests make a badge of 3, and of none after opening Received @contacts @acceptance', async ({
  server,
  open,
}) => {
  const ana = await server.addUser({ name: 'Ana Silva' });
  for (const name of ['Inês Costa', 'Tomás Alves', 'Rui Neves'])
    await askToConnect(await server.addUser({ name }), ana);

  const page = await open(ana);
  await press(page, 'Contacts, 3 new');
  await expect(page.getByText('New', { exact: true })).toHaveCount(3);
  await snap(page, 'contacts-received');
  await press(page, 'Back');
  await expect(button(page, 'Contacts')).toBeVisible();
  await expect(button(page, 'Notices')).toBeVisible();

  await askToConnect(await server.addUser({ name: 'Joana Pires' }), ana);
  await expect(button(page, 'Contacts, 1 new')).toBeVisible();
});

test('two players connect, and each sees the other’s move as it happens @contacts', async ({
  server,
  open,
}) => {
  const [ana, marta] = await anaAndMarta(server);
  const [anas, martas] = [await open(ana), await open(marta, '/contacts')];
  await expect(shown(martas, 'Nothing received yet')).toBeVisible();
  await snap(martas, 'contacts-empty');

  await press(anas, /Marta Reis/);
  await press(anas, 'Connect');
  await expect(button(anas, 'Requested')).toBeVisible();
  await snap(anas, 'profile-actions');
  await press(anas, 'Back');
  await press(martas, 'Accept');

  await press(anas, 'Contacts, 1 new');
  await expect(shown(anas, /Accepted your request/)).toBeVisible();
  await openTab(anas, 'Connections');
  await fill(anas, 'Search connections', 'zz');
  await press(anas, 'Show all');
  await expect(button(anas, 'Invite Marta Reis')).toBeVisible();
  await snap(anas, 'connections');
  await press(anas, 'Marta Reis');
  await press(anas, 'Connected');
  await press(anas, 'Remove');
  await press(martas, 'Find players');
  await expect(martas.getByRole('tab', { name: 'Radar', selected: true })).toBeVisible();

  await press(anas, 'Chat');
  await expect(anas).toHaveURL(`/chats/with/${marta.id}?sport=tennis&discipline=singles`);
});

test('notices and the reminder reach the device through Push, and open their match @contacts', async ({
  server,
  open,
}) => {
  server.clock.set(TUESDAY);
  const [ana, marta] = await anaAndMarta(server);
  await agree(ana, marta, { startsAt: '2031-03-04T18:00:00Z' });
  const calledOff = await agree(marta, ana, { startsAt: '2031-03-04T13:00:00Z' });
  const page = await open(ana, '/api/health');
  await page.addInitScript(() => {
    window.raised = [];
    window.Notification = class {
      static permission = 'granted';
      static requestPermission = async () => 'granted';
      constructor(_title, { body }) {
        window.raised.push(Object.assign(this, { body }));
      }
    };
  });
  await page.goto('/');
  const raised = () => page.evaluate(() => window.raised.map(({ body }) => body));
  await expect(button(page, 'Notices, 1 new')).toBeVisible();

  await withdraw(marta, calledOff);
  await expect(shown(page, 'Today 18:00 · Marta Reis')).toBeVisible();
  await invite(marta, ana, { startsAt: '2031-03-08T10:00:00Z' });
  await press(page, 'Notices, 3 new');
  await expect(page.getByText('New', { exact: true })).toHaveCount(3);
  await snap(page, 'notices');

  await page.clock.fastForward('07:01:00');
  await expect
    .poll(raised)
    .toEqual([
      'Marta Reis cancelled the match on Tue 4 Mar at 13:00.',
      'Marta Reis invited you to play on Sat 8 Mar at 10:00.',
      'Your match with Marta Reis starts at 18:00.',
    ]);
  await page.evaluate(() => window.raised[1].onclick());
  await expect(button(page, 'Accept')).toBeVisible();
});
