import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef, useState, type ReactElement } from 'react';
import { BackHandler, Linking, Platform, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { EmptyState } from '../../components/EmptyState';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { ProgressBar } from '../../components/ProgressBar';
import { ScrollScreen } from '../../components/ScrollScreen';
import { Text } from '../../components/Text';
import { showToast } from '../../components/toast';
import type { RootScreenProps } from '../../navigation/types';
import { useServices, type WebViewHandle } from '../../services';
import { createStyles, sizes, spacing } from '../../theme';

const PROGRESS_BAR_HEIGHT = 3;

/** The in-app browser for a provider's registration page. */
export function RegistrationScreen({ route, navigation }: RootScreenProps<'TrainingRegistration'>): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { WebView } = useServices();
  const webViewRef = useRef<WebViewHandle>(null);
  const [load, setLoad] = useState({ count: 0, uri: route.params.url });
  const [url, setUrl] = useState(route.params.url);
  const [canGoBack, setCanGoBack] = useState(false);
  const [progress, setProgress] = useState(0);
  const [hasFailed, setHasFailed] = useState(false);

  const openPreviousPage = useCallback(() => {
    setHasFailed(false);
    webViewRef.current?.goBack();
  }, []);

  useFocusEffect(
    useCallback(() => {
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        if (canGoBack) openPreviousPage();
        return canGoBack;
      });
      return () => subscription.remove();
    }, [canGoBack, openPreviousPage]),
  );

  function reloadPage(): void {
    setLoad({ count: load.count + 1, uri: url });
    setCanGoBack(false);
    setProgress(0);
    setHasFailed(false);
  }

  function openInBrowser(): void {
    Linking.openURL(url).catch(() => showToast({ tone: 'error', title: 'Couldn’t open your browser' }));
  }

  return (
    <View style={[styles.screen, { paddingTop: insets.top, paddingBottom: insets.bottom }]}>
      <View style={styles.header}>
        <IconButton icon="close" label="Close" onPress={navigation.goBack} />
        <SiteName url={url} />
      </View>
      <View style={styles.progress}>
        {progress < 1 && !hasFailed && (
          <ProgressBar label="Loading the page" percent={progress * 100} height={PROGRESS_BAR_HEIGHT} />
        )}
      </View>
      {/* WKWebView avoids the keyboard itself. An edge-to-edge Android window is not resized for it. */}
      <KeyboardAvoidingView behavior="padding" enabled={Platform.OS === 'android'} style={styles.page}>
        {/* A failed page stays mounted, so that Previous page still works. */}
        <View aria-hidden={hasFailed} collapsable={false} style={hasFailed ? styles.hidden : styles.fill}>
          <WebView
            key={load.count}
            ref={webViewRef}
            source={{ uri: load.uri }}
            accessibilityLabel="Registration page"
            onProgress={setProgress}
            onNavigate={(state) => {
              setCanGoBack(state.canGoBack);
              // A failed load reports an empty URL or `about:blank`, which Retry must not open.
              if (/^https?:\/\//.test(state.url)) setUrl(state.url);
            }}
            onError={() => setHasFailed(true)}
          />
        </View>
        {hasFailed && (
          <ScrollScreen>
            <EmptyState
              icon="alert-circle"
              tone="red"
              title="Couldn’t open this page"
              message="Check your connection. The provider’s site may also be down for a moment."
              action={{ label: 'Retry', onPress: reloadPage }}
            />
          </ScrollScreen>
        )}
      </KeyboardAvoidingView>
      <View style={styles.toolbar}>
        <IconButton icon="chevron-back" label="Previous page" isDisabled={!canGoBack} onPress={openPreviousPage} />
        <IconButton icon="refresh" label="Reload" onPress={reloadPage} />
        <IconButton icon="open-outline" label="Open in browser" onPress={openInBrowser} />
      </View>
    </View>
  );
}

/** Follows redirects and links, so that the user always sees which site receives their details. */
function SiteName({ url }: { url: string }): ReactElement {
  const styles = useStyles();
  const { protocol, hostname } = new URL(url);
  const isSecure = protocol === 'https:';
  return (
    <View style={styles.site}>
      <Icon name={isSecure ? 'lock-closed' : 'warning'} size={14} color={isSecure ? 'muted' : 'red'} />
      <Text role="heading" variant="label" numberOfLines={1} ellipsizeMode="head" style={styles.hostname}>
        {isSecure ? hostname : `${hostname} (not secure)`}
      </Text>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.surface },
  header: { minHeight: sizes.button, flexDirection: 'row', alignItems: 'center', paddingHorizontal: spacing.xs },
  site: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    marginRight: sizes.touchTarget,
  },
  hostname: { flexShrink: 1 },
  progress: { height: PROGRESS_BAR_HEIGHT },
  page: {
    flex: 1,
    borderTopWidth: 1,
    borderBottomWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.background,
  },
  fill: { flex: 1 },
  hidden: { height: 0, overflow: 'hidden' },
  toolbar: { flexDirection: 'row', justifyContent: 'space-around', paddingVertical: spacing.xs },
}));
