import { maxLength, pipe, regex, rfcEmail, safeParse, string } from 'valibot';

import { collapseWhitespace } from './text';

export const MAX_EMAIL_LENGTH = 254;

const emailSchema = pipe(
  string(),
  maxLength(MAX_EMAIL_LENGTH),
  rfcEmail(),
  // rfcEmail accepts a host without a top-level domain, which is a typo here.
  regex(/@.+\.[^.]{2,}$/),
);

/** True when `text`, as the order email would carry it, is exactly one address. */
export function isValidEmail(text: string): boolean {
  return safeParse(emailSchema, collapseWhitespace(text), {
    abortPipeEarly: true,
  }).success;
}
