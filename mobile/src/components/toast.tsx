import type { ReactElement } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';

import { useKeyboardHeight } from '../hooks/useKeyboardHeight';
import { createStyles, radius, spacing, type Tone } from '../theme';
import { Button, type Action } from './Button';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

const DURATION_MS = 4000;
const DURATION_WITH_ACTION_MS = 7000;
/** Clears the tab bar and a screen's footer. */
const BOTTOM_OFFSET = 88;

const TOAST_ICONS = {
  success: { name: 'checkmark-circle', color: 'green' },
  info: { name: 'information-circle', color: 'blue' },
  offline: { name: 'cloud-offline', color: 'amber' },
  error: { name: 'alert-circle', color: 'red' },
} satisfies Record<string, { name: IconName; color: Tone }>;

type ToastContent = { tone: keyof typeof TOAST_ICONS; title: string; message?: string; action?: Action };

/** Shows one toast at a time: a new one replaces the current one. */
export function showToast(options: ToastContent): void {
  Toast.show({
    type: 'card',
    props: { options },
    visibilityTime: options.action ? DURATION_WITH_ACTION_MS : DURATION_MS,
  });
  AccessibilityInfo.announceForAccessibility([options.title, options.message].filter(Boolean).join('. '));
}

export function hideToast(): void {
  Toast.hide();
}

function ToastCard({ tone, title, message, action }: ToastContent): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.card}>
      <Icon size={24} {...TOAST_ICONS[tone]} />
      <View accessible role="alert" style={styles.text}>
        <Text weight="semibold" numberOfLines={2}>
          {title}
        </Text>
        {!!message && (
          <Text variant="caption" color="muted" numberOfLines={4}>
            {message}
          </Text>
        )}
      </View>
      {action && (
        <Button
          variant="link"
          size="small"
          label={action.label}
          onPress={() => {
            hideToast();
            action.onPress();
          }}
        />
      )}
    </View>
  );
}

const toastConfig: ToastConfig = {
  // The library keeps a hidden toast mounted off screen, where a screen reader could still activate its action.
  card: ({ isVisible, props }: ToastConfigParams<{ options: ToastContent }>) =>
    isVisible && <ToastCard {...props.options} />,
};

/** Mount once, after the navigator, so that toasts cover screens and sheets. */
export function ToastHost(): ReactElement {
  const insets = useSafeAreaInsets();
  // The library avoids the keyboard only on iOS, and an edge-to-edge Android window does not resize for it.
  const keyboardHeight = useKeyboardHeight();
  const bottomOffset = Math.max(insets.bottom, keyboardHeight) + BOTTOM_OFFSET;
  return <Toast config={toastConfig} type="card" position="bottom" bottomOffset={bottomOffset} avoidKeyboard={false} />;
}

const useStyles = createStyles(({ colors, isDark }) => ({
  card: {
    alignSelf: 'stretch',
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.gap,
    marginHorizontal: spacing.page,
    paddingHorizontal: spacing.card,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: isDark ? colors.field : colors.surface,
    boxShadow: '0 6px 24px rgba(12, 15, 24, 0.22)',
  },
  text: { flex: 1, paddingVertical: spacing.gap },
}));
