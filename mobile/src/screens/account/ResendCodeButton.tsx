import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { Text } from '../../components/Text';
import { sizes } from '../../theme';

const RESEND_DELAY_SECONDS = 30;

/** A countdown replaces the button for 30 seconds after it mounts. */
export function ResendCodeButton({ isBusy, onPress }: { isBusy: boolean; onPress: () => void }): ReactElement {
  const [remainingSeconds, setRemainingSeconds] = useState(RESEND_DELAY_SECONDS);

  useEffect(() => {
    // Timers pause while the user is in their mail app, so the countdown reads the clock.
    const endTime = Date.now() + RESEND_DELAY_SECONDS * 1000;
    const timer = setInterval(() => setRemainingSeconds(Math.max(0, Math.ceil((endTime - Date.now()) / 1000))), 1000);
    return () => clearInterval(timer);
  }, []);

  if (remainingSeconds === 0)
    return <Button variant="link" label="Send a new code" isBusy={isBusy} onPress={onPress} />;
  return (
    <View style={styles.countdown}>
      <Text color="muted" align="center">{`You can get a new code in ${remainingSeconds} s`}</Text>
    </View>
  );
}

const styles = StyleSheet.create({ countdown: { minHeight: sizes.touchTarget, justifyContent: 'center' } });
