import { createHmac } from 'node:crypto';

/**
 * Recognises a person who deleted their account and signed in again, without saying who they are.
 * Each `purpose` gives another hash, so two of them cannot be tied together.
 */
export const identityHash = (secret, { provider, providerSubject }, purpose) =>
  createHmac('sha256', secret).update(`${purpose}\n${provider}\n${providerSubject}`).digest();
