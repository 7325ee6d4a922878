import { optional, servicePhone, text } from './fields.js';
import { z } from './zod.js';

export const townHallSchema = z.object({
  phone: optional(servicePhone),
  email: optional(text(1, 200).pipe(z.email())),
  address: optional(text(1, 300)),
  hours: optional(text(1, 500)),
});

export const isBlankCard = ({ phone, email, address, hours }) =>
  !phone && !email && !address && !hours;
