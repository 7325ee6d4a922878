import { generateKeyPair } from 'jose';
import { apnsChannel } from '../../server/push/apns.js';
import { fcmChannel } from '../../server/push/fcm.js';

export const appleKeys = await generateKeyPair('ES256', { extractable: true });
export const googleKeys = await generateKeyPair('RS256', { extractable: true });

/** The real channels, with keys made for this run, aimed at a stand-in's `address`. */
export const channelsTo = (address) => ({
  ios: apnsChannel({
    ...address,
    key: appleKeys.privateKey,
    keyId: 'KEY1234567',
    teamId: 'TEAM123456',
    bundleId: 'fr.example.village',
  }),
  android: fcmChannel({
    ...address,
    oauthOrigin: address.origin,
    key: googleKeys.privateKey,
    clientEmail: 'push@village.example',
    projectId: 'village',
  }),
});

export const NOW = new Date('2027-01-07T12:00:00Z');

export const MESSAGE = {
  title: 'Tempête',
  body: 'Rentrez vos bacs.',
  data: { alertId: '1' },
  channelId: 'alerts',
  collapseId: '1',
  expiresAt: new Date('2027-01-07T13:00:00Z'),
};
