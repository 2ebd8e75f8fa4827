import { hasFieldErrors, sendSupportMessage, type SupportRequest } from '@jobfinch/core/api';

import { useWriteMutation, type WriteMutation } from './useWriteMutation';

export function useSendSupportMessage(): WriteMutation<unknown, SupportRequest> {
  return useWriteMutation({
    action: 'send your message',
    mutationFn: (body: SupportRequest) => sendSupportMessage({ body }),
    isErrorHandled: hasFieldErrors,
  });
}
