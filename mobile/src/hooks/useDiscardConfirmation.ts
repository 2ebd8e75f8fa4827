import { usePreventRemove } from '@react-navigation/native';

import { useAppNavigation } from '../navigation/useAppNavigation';
import { useServices } from '../services';

/** Asks before Back, a swipe or any other navigation removes a screen that has unsaved input. */
export function useDiscardConfirmation(hasUnsavedInput: boolean): void {
  const navigation = useAppNavigation();
  const services = useServices();
  usePreventRemove(hasUnsavedInput, async ({ data }) => {
    const isConfirmed = await services.confirmAction({
      title: 'Discard your changes?',
      message: 'What you entered here will be lost.',
      confirmLabel: 'Discard',
      cancelLabel: 'Keep editing',
      isDestructive: true,
    });
    if (isConfirmed) navigation.dispatch(data.action);
  });
}
