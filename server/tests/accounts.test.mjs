import assert from 'node:assert/strict';
import { DAY, HOUR, newEmail, PASSWORD } from '../../test/server.mjs';
import {
  askForLink,
  assertRefused,
  bodyOf,
  confirm,
  device,
  login,
  newDevice,
  onBothDatabases,
  post,
  secondDevice,
  tokenIn,
} from './helpers.mjs';

const register = (server, email, password = PASSWORD) =>
  post(server, '/auth/register', { email, password });

onBothDatabases(test => {
  test('an e-mail is the same whatever its case and spaces', async ({ server }) => {
    const { user } = await server.register(' Zoë@Example.com ');
    assert.equal(user.email, 'zoë@example.com');
    assert.deepEqual((await bodyOf(login(server, 'ZOË@example.com'))).user, user);
    await assertRefused(register(server, 'zoë@EXAMPLE.com'), 409, 'emailTaken');
  });

  test('of two registrations at once, one wins', async ({ server }) => {
    const email = newEmail();
    const replies = await Promise.all([register(server, email), register(server, email)]);
    assert.deepEqual(replies.map(({ status }) => status).sort(), [201, 409]);
  });

  test('a wrong password and an unknown address get the same answer', async ({ server }) => {
    const { email } = await newDevice(server);
    const wrong = await login(server, email, 'short');
    await assertRefused(wrong, 401, 'wrongCredentials');
    assert.deepEqual((await login(server, newEmail())).body, wrong.body);
  });

  test('a bad e-mail or password is refused by name', async ({ server }) => {
    for (const email of [
      '',
      'ada',
      'a@b',
      'a@b.c, d@e.f',
      'a@b.c\nBcc: d@e.f',
      'a\0@b.c',
      null,
      7,
    ]) {
      await assertRefused(register(server, email), 400, 'invalid', /^email/);
    }
    for (const password of ['1234567', '😀'.repeat(7), 'x'.repeat(257), null, 12345678]) {
      await assertRefused(register(server, newEmail(), password), 400, 'invalid', /^password/);
    }
    await server.register(newEmail(), '😀'.repeat(256));
  });

  test('a password is the same however its accents were typed', async ({ server }) => {
    const { user } = await server.register(newEmail(), 'crème brûlée'.normalize('NFD'));
    await bodyOf(login(server, user.email, 'crème brûlée'));
  });

  test('a token serves only its own purpose and account', async ({ server }) => {
    const [ada, bob] = [await newDevice(server), await newDevice(server)];
    const borrowed = ada.accessToken.replace(ada.user.id, bob.user.id);
    for (const token of [
      undefined,
      'wrong',
      ada.refreshToken,
      await askForLink(server, ada.email),
      borrowed,
    ]) {
      await assertRefused(server.request('GET', '/me', { token }), 401, 'unauthorized');
      await assertRefused(
        post(server, '/sync/push', { changes: [] }, { token }),
        401,
        'unauthorized',
      );
    }
    for (const body of [
      {},
      { refreshToken: '\0' },
      { refreshToken: ada.accessToken },
      { refreshToken: ada.refreshToken, userId: bob.user.id },
    ]) {
      await assertRefused(post(server, '/auth/refresh', body), 401, 'unauthorized');
    }
    await assertRefused(confirm(server, ada.refreshToken), 400, 'resetLinkInvalid');
  });

  test('access lasts an hour, a link an hour, and an unused session 90 days', async ({ start }) => {
    const server = await start();
    const ada = await newDevice(server);
    const unused = await secondDevice(server, ada);
    const link = await askForLink(server, ada.email);
    await server.advanceClock(HOUR);
    await assertRefused(ada.pull(), 401, 'unauthorized');
    await assertRefused(confirm(server, link), 400, 'resetLinkInvalid');
    await server.advanceClock(89 * DAY);
    const renewed = device(server, await bodyOf(ada.refresh()));
    await server.advanceClock(DAY);
    await assertRefused(unused.refresh(), 401, 'unauthorized');
    await bodyOf(renewed.refresh());
  });

  test('signing out ends that session at once, and no other', async ({ server }) => {
    const phone = await newDevice(server);
    const laptop = await secondDevice(server, phone);
    const { reply } = await phone.startWaiting();
    const { refreshToken } = await bodyOf(phone.refresh());
    await bodyOf(post(server, '/auth/logout', { refreshToken }));
    await bodyOf(post(server, '/auth/logout', { refreshToken }));
    for (const refused of [reply, phone.pull(), phone.refresh()]) {
      await assertRefused(refused, 401, 'unauthorized');
    }
    await bodyOf(laptop.pull());
    await bodyOf(laptop.send('POST', '/auth/logout'));
    await assertRefused(laptop.refresh(), 401, 'unauthorized');
  });

  test('a browser’s refresh token lives only in a cookie', async ({ server }) => {
    const withCookieOf = ({ headers }) => ({
      headers: { cookie: headers['set-cookie'][0].split(';')[0], origin: server.origin },
    });
    const first = await post(server, '/auth/register', {
      email: newEmail(),
      password: PASSWORD,
      cookie: true,
    });
    assert.match(first.headers['set-cookie'][0], /Path=\/auth; HttpOnly; SameSite=Strict/);
    const second = await post(server, '/auth/refresh', {}, withCookieOf(first));
    for (const { body } of [first, second])
      assert.deepEqual(Object.keys(body), ['user', 'accessToken', 'receipt']);
    assert.notDeepEqual(withCookieOf(second), withCookieOf(first));

    const foreign = { headers: { ...withCookieOf(second).headers, origin: 'http://127.0.0.1:1' } };
    await assertRefused(post(server, '/auth/refresh', {}, foreign), 403, 'foreignOrigin');
    const out = await post(server, '/auth/logout', undefined, withCookieOf(second));
    assert.match(out.headers['set-cookie'][0], /Max-Age=0/);
    await assertRefused(
      post(server, '/auth/refresh', {}, withCookieOf(second)),
      401,
      'unauthorized',
    );
  });

  test('a reset link works once, for its own account, and signs its devices out', async ({
    server,
  }) => {
    const [ada, bob] = [await newDevice(server), await newDevice(server)];
    const [older, link] = [
      await askForLink(server, ada.email),
      await askForLink(server, ada.email),
    ];
    await assertRefused(
      confirm(server, link.replace(ada.user.id, bob.user.id)),
      400,
      'resetLinkInvalid',
    );
    await assertRefused(confirm(server, link, 'short'), 400, 'invalid');

    const uses = await Promise.all([confirm(server, link), confirm(server, link)]);
    assert.deepEqual(uses.map(({ body }) => body.email ?? body.code).sort(), [
      ada.email,
      'resetLinkInvalid',
    ]);
    await assertRefused(confirm(server, older), 400, 'resetLinkInvalid');
    await assertRefused(ada.pull(), 401, 'unauthorized');
    await assertRefused(ada.refresh(), 401, 'unauthorized');
    await assertRefused(login(server, ada.email), 401, 'wrongCredentials');
    await bodyOf(login(server, ada.email, 'a new password'));
    await bodyOf(bob.pull());
  });

  test('the profile changes field by field', async ({ server }) => {
    const ada = await newDevice(server);
    await bodyOf(ada.send('PATCH', '/me', { reminderTime: '19:30' }));
    await bodyOf(ada.send('PATCH', '/me', { timezone: 'America/Port-au-Prince', email: 'x@y.z' }));
    await assertRefused(
      ada.send('PATCH', '/me', { reminderTime: '24:00' }),
      400,
      'invalid',
      /^reminderTime/,
    );
    assert.deepEqual(await bodyOf(ada.send('GET', '/me')), {
      ...ada.user,
      reminderTime: '19:30',
      timezone: 'America/Port-au-Prince',
    });
    assert.equal(
      (await bodyOf(ada.send('PATCH', '/me', { reminderTime: null }))).reminderTime,
      null,
    );
  });

  test('a deleted account’s devices are told so, even years later', async ({ start }) => {
    const server = await start();
    const phone = await newDevice(server);
    const laptop = await secondDevice(server, phone);
    const { reply } = await laptop.startWaiting();
    assert.equal((await phone.send('DELETE', '/me')).status, 204);
    await assertRefused(reply, 401, 'accountDeleted');
    await assertRefused(phone.send('DELETE', '/me'), 401, 'accountDeleted');
    await assertRefused(login(server, phone.email), 401, 'wrongCredentials');
    assert.notEqual((await server.register(phone.email)).user.id, phone.user.id);

    await server.advanceClock(1000 * DAY);
    const withNoToken = () => post(server, '/auth/refresh', { userId: laptop.user.id });
    for (const refused of [laptop.pull(), laptop.push([]), laptop.refresh(), withNoToken()]) {
      await assertRefused(refused, 401, 'accountDeleted');
    }
    await server.wipe();
    await assertRefused(withNoToken(), 401, 'unauthorized');
  });

  test('guessing is cut off for an hour, and a restart does not reset it', async ({ start }) => {
    const server = await start();
    const [ada, bob] = [await newDevice(server), await newDevice(server)];
    const guesses = await Promise.all(
      Array.from({ length: 12 }, () => login(server, ada.email, 'a guess')),
    );
    assert.equal(guesses.filter(({ status }) => status === 401).length, 10);
    await server.restart();
    const refused = await login(server, ada.email);
    await assertRefused(refused, 429, 'rateLimited');
    assert.ok(refused.headers['retry-after'] > 3000);
    await bodyOf(login(server, bob.email));
    await server.advanceClock(HOUR);
    await bodyOf(login(server, ada.email));
  });

  test('a token, a link and a limit from a clock that was ahead are not believed', async ({
    start,
  }) => {
    const server = await start({ limits: { guessesFromAddressPerHour: 1 } });
    await server.advanceClock(365 * DAY);
    const ada = await newDevice(server);
    const unused = await secondDevice(server, ada);
    const link = await askForLink(server, ada.email);
    await login(server, ada.email, 'a guess');
    await assertRefused(login(server, ada.email), 429, 'rateLimited');

    await server.advanceClock(-365 * DAY);
    await assertRefused(ada.pull(), 401, 'unauthorized');
    await assertRefused(confirm(server, link), 400, 'resetLinkInvalid');
    await bodyOf(login(server, ada.email));
    await bodyOf(device(server, await bodyOf(ada.refresh())).pull());

    for (const days of [100, 265]) {
      await server.advanceClock(days * DAY);
      await assertRefused(unused.pull(), 401, 'unauthorized');
      await assertRefused(unused.refresh(), 401, 'unauthorized');
      await assertRefused(confirm(server, link), 400, 'resetLinkInvalid');
    }
  });

  test('a reset link lifts the limits on guessing, from every address, for that account alone', async ({
    start,
  }) => {
    const server = await start({
      env: { PUBLIC_URL: 'https://notes.example.com' },
      limits: { guessesFromAddressPerHour: 1, guessesPerHour: 2 },
    });
    const [ada, bob] = [await newDevice(server), await newDevice(server)];
    const from = address => ({ headers: { 'x-forwarded-for': address } });
    for (const { email } of [ada, bob]) {
      for (const address of ['192.0.2.1', '192.0.2.2'])
        await login(server, email, 'a guess', from(address));
      await assertRefused(login(server, email, PASSWORD, from('192.0.2.3')), 429, 'rateLimited');
    }
    const { output } = await server.command('account', 'link', ada.email);
    await bodyOf(confirm(server, tokenIn(output), 'a new password', from('192.0.2.4')));
    await bodyOf(login(server, ada.email, 'a new password', from('192.0.2.1')));
    await assertRefused(login(server, bob.email, PASSWORD, from('192.0.2.4')), 429, 'rateLimited');
  });

  test('only the nearest proxy’s word on an address counts', async ({ start }) => {
    const server = await start({
      env: { PUBLIC_URL: 'https://notes.example.com' },
      limits: { guessesFromAddressPerHour: 1 },
    });
    const { email } = await newDevice(server);
    const guess = claim =>
      login(server, email, 'a guess', { headers: { 'x-forwarded-for': `${claim}, 10.0.0.7` } });
    await assertRefused(guess('192.0.2.1'), 401, 'wrongCredentials');
    await assertRefused(guess('192.0.2.2'), 429, 'rateLimited');
  });

  test('sign-up is closed unless only this machine reaches the server', async ({ start }) => {
    const PUBLIC_URL = 'https://notes.example.com';
    for (const [env, signUp] of [
      [{ SIGN_UP: '' }, 'open'],
      [{ SIGN_UP: '', PUBLIC_URL }, 'closed'],
      [{ SIGN_UP: 'closed' }, 'closed'],
      [{ SIGN_UP: 'open', PUBLIC_URL }, 'open'],
    ]) {
      const server = await start({ env });
      assert.equal((await bodyOf(server.request('GET', '/health'))).signUp, signUp);
      const reply = register(server, newEmail());
      if (signUp === 'open') await bodyOf(reply);
      else await assertRefused(reply, 403, 'signUpClosed', /whoever runs it/);
    }
  });

  test('a class behind one address can register and sign in', async ({ start }) => {
    const server = await start({ limits: {} });
    await Promise.all(
      Array.from({ length: 35 }, async () => secondDevice(server, await newDevice(server))),
    );
  });

  test('registrations and resets are limited, for known and unknown addresses alike', async ({
    start,
  }) => {
    const server = await start({ limits: { registrationsPerHour: 1, resetsOfEmailPerHour: 1 } });
    const ada = await newDevice(server);
    const disguise = { headers: { 'x-forwarded-for': '192.0.2.1' } };
    await assertRefused(
      post(server, '/auth/register', { email: newEmail(), password: PASSWORD }, disguise),
      429,
      'rateLimited',
    );
    for (const email of [ada.email, newEmail()]) {
      assert.deepEqual(await bodyOf(post(server, '/auth/password-reset', { email })), {
        delivery: 'printed',
      });
      await assertRefused(post(server, '/auth/password-reset', { email }), 429, 'rateLimited');
    }
  });
});
