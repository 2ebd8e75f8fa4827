import { hasFieldErrors, sendSupportMessage, type SupportRequest } from '@jobfinch/core/api';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';

import { useWriteMutation, type WriteMutation } from './useWriteMutation';

export function useSendSupportMessage(): WriteMutation<unknown, SupportRequest> {
  // The server stores one message for each pair of key and body, so a retry adds none and an edit is not lost.
  const [idempotencyKey] = useState(randomUUID);
  return useWriteMutation({
    action: 'send your message',
    mutationFn: (body: SupportRequest) => sendSupportMessage({ body, headers: { 'Idempotency-Key': idempotencyKey } }),
    isErrorHandled: hasFieldErrors,
  });
}
