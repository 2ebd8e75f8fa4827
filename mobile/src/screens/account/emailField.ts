import type { TextInputProps } from 'react-native';
import * as z from 'zod';

export const INVALID_EMAIL_MESSAGE = 'Enter an email address like name@example.com.';

// The generated `z.email()` refuses the accented addresses that the server accepts.
export const emailSchema = z.string().trim().regex(z.regexes.unicodeEmail, INVALID_EMAIL_MESSAGE);

export const EMAIL_INPUT_PROPS = {
  placeholder: 'name@example.com',
  inputMode: 'email',
  autoComplete: 'email',
  autoCapitalize: 'none',
  autoCorrect: false,
} satisfies TextInputProps;
