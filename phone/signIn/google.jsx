import Constants from 'expo-constants';
import { StyleSheet, useColorScheme } from 'react-native';
import { GoogleOneTapSignIn, GoogleSignInButton } from 'react-native-nitro-google-signin';
import { createNonce } from './nonce';

function GoogleButton({ onPress, disabled }) {
  const colorScheme = useColorScheme() === 'dark' ? 'dark' : 'light';

  return (
    <GoogleSignInButton
      signInBehavior="none"
      size="wide"
      colorScheme={colorScheme}
      style={styles.button}
      disabled={disabled}
      onPress={onPress}
    />
  );
}

async function authenticate() {
  const { nonce, hash } = await createNonce();
  const { googleWebClientId, googleIosClientId } = Constants.expoConfig.extra;
  GoogleOneTapSignIn.configure({
    webClientId: googleWebClientId,
    iosClientId: googleIosClientId,
    nonce: hash,
  });
  await GoogleOneTapSignIn.checkPlayServices();

  const { type, data } = await GoogleOneTapSignIn.presentExplicitSignIn();
  if (type === 'cancelled') return null;
  if (type !== 'success') throw new Error(`Google's sign-in answered ${type}.`);

  // Our own session takes over from here. Failing to forget Google's is no reason to stop.
  await GoogleOneTapSignIn.signOut().catch(() => {});
  return {
    provider: 'google',
    credentials: { identityToken: data.idToken, nonce },
    suggestedName: data.user.name ?? '',
  };
}

export const google = { id: 'google', Button: GoogleButton, authenticate };

const styles = StyleSheet.create({ button: { width: '100%' } });
