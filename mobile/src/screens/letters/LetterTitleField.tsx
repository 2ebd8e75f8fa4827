import { DEFAULT_LETTER_TITLE, isLetterTitleTooLong, MAX_LETTER_TITLE_LENGTH } from '@jobfinch/core/letters';
import type { ReactElement } from 'react';

import type { InputProps } from '../../components/InputBox';
import { TextField } from '../../components/TextField';

export function LetterTitleField(inputProps: InputProps & { value: string }): ReactElement {
  return (
    <TextField
      label="Title"
      placeholder={DEFAULT_LETTER_TITLE}
      limit={MAX_LETTER_TITLE_LENGTH}
      error={isLetterTitleTooLong(inputProps.value) ? `Use at most ${MAX_LETTER_TITLE_LENGTH} characters.` : undefined}
      enterKeyHint="done"
      {...inputProps}
    />
  );
}
