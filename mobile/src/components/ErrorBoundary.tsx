import { Component, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { createStyles } from '../theme';
import { EmptyState } from './EmptyState';

function CrashScreen({ onRestart }: { onRestart: () => void }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.screen}>
      <EmptyState
        icon="alert-circle"
        tone="red"
        title="Something went wrong"
        message="Your CV, letters and applications are safe."
        action={{ label: 'Restart Jobfinch', onPress: onRestart }}
      />
    </View>
  );
}

/** Replaces `children` after a render error. `onReset` runs before they mount again. */
export class ErrorBoundary extends Component<{ children: ReactNode; onReset: () => void }, { hasError: boolean }> {
  state = { hasError: false };

  static getDerivedStateFromError(): { hasError: boolean } {
    return { hasError: true };
  }

  restartChildren = (): void => {
    this.props.onReset();
    this.setState({ hasError: false });
  };

  render(): ReactNode {
    return this.state.hasError ? <CrashScreen onRestart={this.restartChildren} /> : this.props.children;
  }
}

const useStyles = createStyles(({ colors }) => ({
  screen: { flex: 1, justifyContent: 'center', backgroundColor: colors.background },
}));
