import { CryptoDigestAlgorithm, digestStringAsync, randomUUID } from 'expo-crypto';

/** The provider signs the hash and our server gets the nonce, so a token is no use on its own. */
export async function createNonce() {
  const nonce = randomUUID();
  return { nonce, hash: await digestStringAsync(CryptoDigestAlgorithm.SHA256, nonce) };
}
