import { createHash, randomUUID } from 'node:crypto';
import { render } from '@testing-library/react-native';
import * as Apple from 'expo-apple-authentication';
import * as Crypto from 'expo-crypto';
import { GoogleOneTapSignIn as Google, GoogleSignInButton } from 'react-native-nitro-google-signin';
import { signIn } from '../../phone/signIn';
import { apple } from '../../phone/signIn/apple';
import { google } from '../../phone/signIn/google';
import { androidTest, iosTest } from './support/platforms';

jest.mock('expo-constants', () => ({
  expoConfig: { extra: { googleWebClientId: 'web-id', googleIosClientId: 'ios-id' } },
}));
jest.mock('expo-crypto', () => ({
  CryptoDigestAlgorithm: { SHA256: 'SHA-256' },
  digestStringAsync: jest.fn(),
  randomUUID: jest.fn(),
}));
jest.mock('expo-apple-authentication', () => ({
  ...jest.requireActual('expo-apple-authentication'),
  AppleAuthenticationButton: jest.fn(),
  signInAsync: jest.fn(),
}));
jest.mock('react-native-nitro-google-signin', () => ({
  GoogleSignInButton: jest.fn(),
  GoogleOneTapSignIn: {
    configure: jest.fn(),
    checkPlayServices: jest.fn(),
    presentExplicitSignIn: jest.fn(),
    signOut: jest.fn(),
  },
}));

const sha256 = (text) => createHash('sha256').update(text).digest('hex');

beforeEach(() => {
  jest.clearAllMocks();
  Crypto.randomUUID.mockImplementation(randomUUID);
  Crypto.digestStringAsync.mockImplementation(async (algorithm, text) =>
    createHash(algorithm).update(text).digest('hex'),
  );
  Apple.signInAsync.mockResolvedValue({
    identityToken: 'jwt',
    authorizationCode: 'code',
    fullName: { givenName: 'Zoé', familyName: 'Martin' },
  });
  Google.presentExplicitSignIn.mockResolvedValue({
    type: 'success',
    data: { idToken: 'jwt', user: { name: 'Zoé Martin' } },
  });
  Google.signOut.mockResolvedValue();
});

iosTest('Apple and Google are offered', () => {
  expect(signIn.providers).toEqual([apple, google]);
});

androidTest('only Google is offered', () => {
  expect(signIn.providers).toEqual([google]);
});

describe('Apple', () => {
  test('the token, the code and the name are passed on', async () => {
    expect(await apple.authenticate()).toMatchObject({
      provider: 'apple',
      credentials: { identityToken: 'jwt', authorizationCode: 'code' },
      suggestedName: 'Zoé Martin',
    });
  });

  test("it gets the hash of our server's nonce", async () => {
    const { credentials } = await apple.authenticate();
    expect(Apple.signInAsync.mock.lastCall[0].nonce).toBe(sha256(credentials.nonce));
  });

  test('a second sign-in suggests no name', async () => {
    Apple.signInAsync.mockResolvedValue({ identityToken: 'jwt', fullName: null });
    expect((await apple.authenticate()).suggestedName).toBe('');
  });

  test('cancelling is no error', async () => {
    Apple.signInAsync.mockRejectedValue({ code: 'ERR_REQUEST_CANCELED' });
    expect(await apple.authenticate()).toBeNull();
  });

  test('a failure is an error', async () => {
    Apple.signInAsync.mockRejectedValue(new Error('Request failed'));
    await expect(apple.authenticate()).rejects.toThrow('Request failed');
  });

  test.each([
    [false, 1],
    [true, 0],
  ])('with disabled %s, a tap presses %i times', (disabled, count) => {
    const onPress = jest.fn();
    render(<apple.Button onPress={onPress} disabled={disabled} />);
    Apple.AppleAuthenticationButton.mock.lastCall[0].onPress();
    expect(onPress).toHaveBeenCalledTimes(count);
  });
});

describe('Google', () => {
  test('the token and the name are passed on', async () => {
    expect(await google.authenticate()).toMatchObject({
      provider: 'google',
      credentials: { identityToken: 'jwt' },
      suggestedName: 'Zoé Martin',
    });
  });

  test("it gets our client ids and the hash of our server's nonce", async () => {
    const { credentials } = await google.authenticate();
    expect(Google.configure).toHaveBeenCalledWith({
      webClientId: 'web-id',
      iosClientId: 'ios-id',
      nonce: sha256(credentials.nonce),
    });
  });

  test('each sign-in has a new nonce', async () => {
    const [first, second] = [await google.authenticate(), await google.authenticate()];
    expect(first.credentials.nonce).not.toBe(second.credentials.nonce);
  });

  test('its own session is not kept', async () => {
    await google.authenticate();
    expect(Google.signOut).toHaveBeenCalled();
  });

  test('cancelling is no error', async () => {
    Google.presentExplicitSignIn.mockResolvedValue({ type: 'cancelled', data: null });
    expect(await google.authenticate()).toBeNull();
  });

  test('a phone with no account is an error', async () => {
    Google.presentExplicitSignIn.mockResolvedValue({ type: 'noSavedCredentialFound', data: null });
    await expect(google.authenticate()).rejects.toThrow('noSavedCredentialFound');
  });

  test('the button starts no sign-in of its own', () => {
    const onPress = jest.fn();
    render(<google.Button onPress={onPress} disabled={false} />);
    expect(GoogleSignInButton.mock.lastCall[0]).toMatchObject({ signInBehavior: 'none', onPress });
  });
});
