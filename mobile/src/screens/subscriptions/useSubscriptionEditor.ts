import { zodResolver } from '@hookform/resolvers/zod';
import { describeIssue, getFieldErrors, type SubscriptionDetail } from '@jobfinch/core/api';
import {
  buildFormValues,
  buildSubscriptionInput,
  extractCriteria,
  hasCriteria,
  subscriptionFormSchema,
  suggestName,
  type SubscriptionFormValues,
  type SubscriptionPrefill,
} from '@jobfinch/core/subscriptions';
import { useEffect } from 'react';
import { useForm, useWatch, type Resolver, type UseFormReturn } from 'react-hook-form';

import { playSuccessHaptic } from '../../components/haptics';
import { showToast } from '../../components/toast';
import { useCatalog } from '../../data/catalog';
import { useDeleteSubscription, useSaveSubscription } from '../../data/subscriptions';
import { useDiscardConfirmation } from '../../hooks/useDiscardConfirmation';
import { useRequestPushPermission } from '../../hooks/useRequestPushPermission';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { useServices } from '../../services';

const DELIVERY_MESSAGES = {
  instant: 'We’ll tell you as soon as a new job matches.',
  daily: 'We’ll send you new matches daily at 09:00.',
};

type BusyAction = { onPress: () => void; isBusy: boolean };

/** The editor's form state, and its Save and Delete actions, both of which close the screen. */
export function useSubscriptionEditor(
  subscription: SubscriptionDetail | undefined,
  prefill: SubscriptionPrefill | undefined,
): {
  form: UseFormReturn<SubscriptionFormValues>;
  values: SubscriptionFormValues;
  suggestedName: string;
  saveAction: BusyAction;
  deleteAction: BusyAction | undefined;
} {
  const navigation = useAppNavigation();
  const { confirmAction } = useServices();
  const requestPushPermission = useRequestPushPermission();
  const saveMutation = useSaveSubscription(subscription?.id);
  const deleteMutation = useDeleteSubscription();
  const form = useForm<SubscriptionFormValues>({
    defaultValues: buildFormValues(subscription, prefill),
    // The schema's input fields are optional, but the form holds a value for each.
    resolver: zodResolver(subscriptionFormSchema, { error: describeIssue }) as Resolver<SubscriptionFormValues>,
  });
  const values = useWatch({ control: form.control, compute: (allValues) => allValues });
  const { data: industries = [] } = useCatalog('industries');
  const { data: regions = [] } = useCatalog('regions');
  const suggestedName = suggestName(values, [...industries, ...regions]);

  const isFinished = saveMutation.isSuccess || deleteMutation.isSuccess;
  useDiscardConfirmation(form.formState.isDirty && !isFinished);
  // Leaving in an effect lets the discard confirmation switch off first.
  useEffect(() => {
    if (isFinished) navigation.goBack();
  }, [isFinished, navigation]);

  function saveValues(validValues: SubscriptionFormValues): void {
    if (!hasCriteria(extractCriteria(validValues))) return;
    saveMutation.mutate(buildSubscriptionInput(validValues, suggestedName), {
      onSuccess: ({ active, frequency }) => {
        playSuccessHaptic();
        const message = active ? DELIVERY_MESSAGES[frequency] : 'It’s paused until you switch it on.';
        showToast({ tone: 'success', title: 'Subscription saved', message });
        requestPushPermission();
      },
      onError: (error) => {
        const message = getFieldErrors(error).keywords;
        if (message) form.setError('keywords', { message }, { shouldFocus: true });
      },
    });
  }

  async function confirmDeletion({ id, name, isFollowList }: SubscriptionDetail): Promise<void> {
    const isConfirmed = await confirmAction({
      title: `Delete “${name}”?`,
      message: isFollowList ? 'You’ll unfollow all of these companies.' : 'You’ll stop getting its alerts.',
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed) deleteMutation.mutate(id);
  }

  return {
    form,
    values,
    suggestedName,
    saveAction: { onPress: form.handleSubmit(saveValues), isBusy: saveMutation.isPending || saveMutation.isSuccess },
    deleteAction: subscription && {
      onPress: () => void confirmDeletion(subscription),
      isBusy: deleteMutation.isPending,
    },
  };
}
