import { optional, phone, text } from './fields.js';
import { z } from './zod.js';

export const signInSchema = z.object({
  identityToken: text(1, 8000),
  nonce: optional(text(1, 200)),
  authorizationCode: optional(text(1, 1000)),
});

export const profileSchema = z.object({
  displayName: text(2, 40),
  phone: optional(phone),
});
