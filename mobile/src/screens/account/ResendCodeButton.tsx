import { useEffect, useState, type ReactElement } from 'react';

import { Button } from '../../components/Button';

const RESEND_DELAY_SECONDS = 30;

/** Disabled for 30 seconds after it mounts. Change its `key` to restart the countdown. */
export function ResendCodeButton({ isBusy, onPress }: { isBusy: boolean; onPress: () => void }): ReactElement {
  const [remainingSeconds, setRemainingSeconds] = useState(RESEND_DELAY_SECONDS);

  useEffect(() => {
    // Timers pause while the user is in their mail app, so the countdown reads the clock.
    const endTime = Date.now() + RESEND_DELAY_SECONDS * 1000;
    const timer = setInterval(() => setRemainingSeconds(Math.max(0, Math.ceil((endTime - Date.now()) / 1000))), 1000);
    return () => clearInterval(timer);
  }, []);

  return (
    <Button
      variant="link"
      label={remainingSeconds > 0 ? `Send a new code in ${remainingSeconds} s` : 'Send a new code'}
      isDisabled={remainingSeconds > 0}
      isBusy={isBusy}
      onPress={onPress}
    />
  );
}
