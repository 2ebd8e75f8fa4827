import { zodResolver } from '@hookform/resolvers/zod';
import {
  describeIssue,
  getFieldErrors,
  getMaxLength,
  zSupportRequest,
  zSupportTopic,
  type SupportTopic,
} from '@jobfinch/core/api';
import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';

import { EMAIL_INPUT_PROPS, emailSchema, INVALID_EMAIL_MESSAGE } from './emailField';
import { Button } from '../../components/Button';
import { Chip, ChipGroup } from '../../components/Chip';
import { EmptyState } from '../../components/EmptyState';
import { FieldGroup } from '../../components/FieldGroup';
import { FormScreen } from '../../components/FormScreen';
import { playSuccessHaptic } from '../../components/haptics';
import { ScrollScreen } from '../../components/ScrollScreen';
import { FormTextField } from '../../components/TextField';
import { useAccount } from '../../data/account';
import { useSendSupportMessage } from '../../data/support';
import { useDiscardConfirmation } from '../../hooks/useDiscardConfirmation';
import type { RootScreenProps } from '../../navigation/types';

const TOPIC_LABELS: Record<SupportTopic, string> = {
  account: 'My account',
  application: 'An application',
  report_job: 'Report a job',
  suggest_skill: 'Suggest a skill',
  feedback: 'Feedback',
  other: 'Something else',
};

const MAX_BODY_LENGTH = getMaxLength(zSupportRequest.shape.body);
const formSchema = zSupportRequest.extend({ email: emailSchema });

export function ContactScreen({ navigation, route }: RootScreenProps<'Contact'>): ReactElement {
  const account = useAccount();
  const sendMessage = useSendSupportMessage();
  const { control, formState, handleSubmit, setError } = useForm({
    resolver: zodResolver(formSchema, { error: describeIssue }),
    defaultValues: {
      topic: route.params?.topic ?? 'other',
      body: route.params?.body ?? '',
      email: account?.email ?? '',
    },
  });
  const { field: topicField } = useController({ control, name: 'topic' });
  useDiscardConfirmation(!!formState.dirtyFields.body && !sendMessage.isSuccess);

  function showFieldErrors(error: Error): void {
    const { email, body } = getFieldErrors(error);
    if (email) setError('email', { message: INVALID_EMAIL_MESSAGE });
    if (body) setError('body', { message: body });
  }

  const submitMessage = handleSubmit((message) =>
    sendMessage.mutate(message, { onSuccess: playSuccessHaptic, onError: showFieldErrors }),
  );

  if (sendMessage.isSuccess) {
    return (
      <ScrollScreen>
        <EmptyState
          icon="checkmark-circle"
          tone="green"
          title="Message sent"
          message={`Thank you. We’ll reply to ${sendMessage.variables?.email}.`}
          action={{ label: 'Done', onPress: navigation.goBack }}
        />
      </ScrollScreen>
    );
  }
  return (
    <FormScreen
      footer={<Button icon="paper-plane" label="Send" isBusy={sendMessage.isPending} onPress={submitMessage} />}
    >
      <FieldGroup label="Topic">
        <ChipGroup label="Topic">
          {zSupportTopic.options.map((topic) => (
            <Chip
              key={topic}
              role="radio"
              label={TOPIC_LABELS[topic]}
              isSelected={topic === topicField.value}
              onPress={() => topicField.onChange(topic)}
            />
          ))}
        </ChipGroup>
      </FieldGroup>
      <FormTextField
        control={control}
        name="body"
        label="Message"
        placeholder="How can we help?"
        multiline
        limit={MAX_BODY_LENGTH}
        isCounterAlwaysVisible
      />
      <FormTextField
        control={control}
        name="email"
        label="Your email"
        hint="We’ll reply to this address."
        {...EMAIL_INPUT_PROPS}
      />
    </FormScreen>
  );
}
