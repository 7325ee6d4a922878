import * as Apple from 'expo-apple-authentication';
import { StyleSheet, useColorScheme, View } from 'react-native';
import { createNonce } from './nonce';

function AppleButton({ onPress, disabled }) {
  const { BLACK, WHITE } = Apple.AppleAuthenticationButtonStyle;
  const buttonStyle = useColorScheme() === 'dark' ? WHITE : BLACK;

  return (
    <View style={disabled && styles.disabled}>
      <Apple.AppleAuthenticationButton
        buttonType={Apple.AppleAuthenticationButtonType.SIGN_IN}
        buttonStyle={buttonStyle}
        cornerRadius={16}
        style={styles.button}
        onPress={() => !disabled && onPress()}
      />
    </View>
  );
}

async function authenticate() {
  const { nonce, hash } = await createNonce();
  try {
    const { identityToken, authorizationCode, fullName } = await Apple.signInAsync({
      requestedScopes: [Apple.AppleAuthenticationScope.FULL_NAME],
      nonce: hash,
    });
    return {
      provider: 'apple',
      credentials: { identityToken, nonce, authorizationCode },
      // Apple gives the name the first time only.
      suggestedName: [fullName?.givenName, fullName?.familyName].filter(Boolean).join(' '),
    };
  } catch (error) {
    if (error.code === 'ERR_REQUEST_CANCELED') return null;
    throw error;
  }
}

export const apple = { id: 'apple', Button: AppleButton, authenticate };

const styles = StyleSheet.create({
  button: { width: '100%', height: 52 },
  disabled: { opacity: 0.5 },
});
