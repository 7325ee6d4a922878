import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { countPhonesByTopic } from '../../../server/devices/queries.js';
import { api } from '../../support/sharedApi.js';

describe('devices', () => {
  const phone = { pushToken: 'phone', platform: 'android' };
  const otherPhone = { pushToken: 'other phone', platform: 'ios' };
  const phonesFollowing = async (topic) => (await countPhonesByTopic(api.sql))[topic];

  async function residentFollowingWeather() {
    const resident = await api.signIn('resident');
    await resident.put('/me/topics', { topics: ['weather'] });
    await resident.put('/devices', phone);
    return resident;
  }

  test('a guest gets general only, whatever it asks for', async () => {
    const { body } = await api.guest.put('/devices', { ...phone, topics: ['weather'] });

    assert.deepEqual(body.topics, ['general']);
  });

  test('general cannot be turned off', async () => {
    const resident = await api.signIn('resident');

    const { body } = await resident.put('/me/topics', { topics: ['school'] });

    assert.deepEqual(body.alertTopics, ['school', 'general']);
  });

  test('an unknown topic is refused', async () => {
    const resident = await api.signIn('resident');

    const { body } = await resident.put('/me/topics', { topics: ['gossip'] });

    assert.deepEqual(body.error.fields, { 'topics.0': 'invalid' });
  });

  test('a guest cannot choose topics', async () => {
    const { status } = await api.guest.put('/me/topics', { topics: ['weather'] });

    assert.equal(status, 401);
  });

  test("a topic applies to all of the user's phones", async () => {
    const resident = await api.signIn('resident');
    await resident.put('/devices', phone);
    await (await api.signIn('resident')).put('/devices', otherPhone);

    await resident.put('/me/topics', { topics: ['roads'] });

    assert.equal(await phonesFollowing('roads'), 2);
  });

  test('a topic turned off stays off when a phone registers with its old choice', async () => {
    const resident = await residentFollowingWeather();
    await resident.put('/me/topics', { topics: [] });

    const { body } = await resident.put('/devices', { ...phone, topics: ['weather'] });

    assert.deepEqual(body.topics, ['general']);
  });

  test('phones are counted for every topic, even one that nobody follows', async () => {
    await residentFollowingWeather();
    await api.guest.put('/devices', otherPhone);

    const counts = await countPhonesByTopic(api.sql);

    assert.deepEqual(counts, {
      roads: 0,
      weather: 1,
      school: 0,
      utilities: 0,
      events: 0,
      general: 2,
    });
  });

  test('a phone that registers as a guest leaves its earlier user', async () => {
    await residentFollowingWeather();

    await api.guest.put('/devices', phone);

    assert.equal(await phonesFollowing('weather'), 0);
  });

  test('a phone that another user registers leaves its earlier user', async () => {
    await residentFollowingWeather();

    await (await api.signIn('neighbour')).put('/devices', phone);

    assert.equal(await phonesFollowing('weather'), 0);
  });

  test('signing out returns the phone to general alerts', async () => {
    const resident = await residentFollowingWeather();

    await resident.delete('/auth/session');

    assert.deepEqual([await phonesFollowing('weather'), await phonesFollowing('general')], [0, 1]);
  });

  test('a phone that unregisters gets nothing more', async () => {
    await api.guest.put('/devices', phone);

    await api.guest.delete('/devices', phone);

    assert.equal(await phonesFollowing('general'), 0);
  });

  test('a token longer than any real one is refused', async () => {
    const { body } = await api.guest.put('/devices', { ...phone, pushToken: 'a'.repeat(513) });

    assert.deepEqual(body.error.fields, { pushToken: 'tooLong:512' });
  });

  test('each address behind the proxy may register 1,200 times a minute', async () => {
    await api.guest.put('/devices', phone, { 'x-forwarded-for': '203.0.113.1' });

    const { headers } = await api.guest.put('/devices', phone, {
      'x-forwarded-for': '203.0.113.2',
    });

    assert.equal(headers.get('x-ratelimit-remaining'), '1199');
  });
});
