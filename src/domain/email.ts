import { maxLength, pipe, regex, rfcEmail, safeParse, string } from 'valibot';

export const MAX_EMAIL_LENGTH = 254;

const emailSchema = pipe(
  string(),
  maxLength(MAX_EMAIL_LENGTH),
  rfcEmail(),
  // rfcEmail accepts a host without a top-level domain, which is a typo here.
  regex(/@.+\.[^.]{2,}$/),
);

/** True when `text`, without surrounding whitespace, is exactly one address. */
export function isValidEmail(text: string): boolean {
  return safeParse(emailSchema, text.trim(), { abortPipeEarly: true }).success;
}
