import {
  BottomSheetBackdrop,
  BottomSheetModal,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
  type BottomSheetScrollViewMethods,
} from '@gorhom/bottom-sheet';
import { NavigationContext, useIsFocused } from '@react-navigation/native';
import {
  createContext,
  useContext,
  useEffect,
  useEffectEvent,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { BackHandler, Keyboard, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStyles, radius, spacing } from '../theme';
import { IconButton } from './IconButton';
import { SheetContainer } from './SheetProvider';
import { Text } from './Text';

const FULL_HEIGHT_SNAP_POINTS = ['100%'];

export const IsInSheetContext = createContext(false);

type SheetProps = {
  title: string;
  subtitle?: string;
  /** Called when the user dismisses the sheet. It must set `isOpen` to false. */
  onClose: () => void;
  children?: ReactNode;
  footer?: ReactNode;
  /** For content whose height changes while the user types, such as search results. */
  isFullHeight?: boolean;
  /** The content scrolls to the top when this value changes. */
  scrollResetKey?: string;
};

/**
 * A modal bottom sheet as tall as its content. It is hidden while another screen covers its own.
 * `children` mount on each opening, in a portal: they do not receive contexts that the screen provides.
 */
export function Sheet({ isOpen, ...sheetProps }: SheetProps & { isOpen: boolean }): ReactElement | null {
  const isFocused = useIsFocused();
  return isOpen && isFocused ? <PresentedSheet {...sheetProps} /> : null;
}

function PresentedSheet({
  title,
  subtitle,
  onClose,
  children,
  footer,
  isFullHeight = false,
  scrollResetKey,
}: SheetProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { height: windowHeight } = useWindowDimensions();
  const navigation = useContext(NavigationContext);
  const modalRef = useRef<BottomSheetModal>(null);
  const scrollViewRef = useRef<BottomSheetScrollViewMethods>(null);
  const [footerHeight, setFooterHeight] = useState(0);
  const topInset = insets.top + spacing.gap;
  const closeSheet = useEffectEvent(onClose);

  useEffect(() => {
    const modal = modalRef.current;
    Keyboard.dismiss();
    modal?.present();
    const backSubscription = BackHandler.addEventListener('hardwareBackPress', () => {
      closeSheet();
      return true;
    });
    return () => {
      backSubscription.remove();
      modal?.dismiss();
    };
  }, []);

  useEffect(() => {
    scrollViewRef.current?.scrollTo({ y: 0, animated: false });
  }, [scrollResetKey]);

  function handleDismiss(): void {
    // A null ref means that the dismissal came from unmounting, not from the user.
    if (modalRef.current) onClose();
  }

  return (
    <BottomSheetModal
      ref={modalRef}
      onDismiss={handleDismiss}
      stackBehavior="push"
      topInset={topInset}
      enableDynamicSizing={!isFullHeight}
      // The library ignores a move to position 0, so a sheet that grows must stop 1 point short of it.
      maxDynamicContentSize={windowHeight - topInset - 1}
      snapPoints={isFullHeight ? FULL_HEIGHT_SNAP_POINTS : undefined}
      keyboardBlurBehavior="restore"
      // By default the whole sheet is one "adjustable" element, which hides its controls from VoiceOver.
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      containerComponent={SheetContainer}
      backdropComponent={SheetBackdrop}
      backgroundComponent={SheetBackground}
      handleComponent={SheetHandle}
    >
      <NavigationContext value={navigation}>
        <IsInSheetContext value>
          <View
            collapsable={false}
            role="dialog"
            aria-label={title}
            onAccessibilityEscape={onClose}
            style={styles.fill}
          >
            <BottomSheetScrollView ref={scrollViewRef} keyboardShouldPersistTaps="handled">
              <View style={[styles.content, { paddingBottom: footerHeight }]}>
                <View style={styles.header}>
                  <View style={styles.fill}>
                    <Text role="heading" variant="section">
                      {title}
                    </Text>
                    {!!subtitle && (
                      <Text variant="label" weight="regular" color="muted" numberOfLines={3}>
                        {subtitle}
                      </Text>
                    )}
                  </View>
                  <IconButton icon="close" label="Close" color="muted" onPress={onClose} style={styles.close} />
                </View>
                {children}
              </View>
            </BottomSheetScrollView>
            <View
              onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
              style={[styles.footer, { paddingBottom: insets.bottom + spacing.gap }]}
            >
              {footer}
            </View>
          </View>
        </IsInSheetContext>
      </NavigationContext>
    </BottomSheetModal>
  );
}

function SheetBackdrop(props: BottomSheetBackdropProps): ReactElement {
  return <BottomSheetBackdrop {...props} appearsOnIndex={0} disappearsOnIndex={-1} accessibilityLabel="Dismiss" />;
}

function SheetBackground({ style }: BottomSheetBackgroundProps): ReactElement {
  const styles = useStyles();
  return <View style={[style, styles.background]} />;
}

function SheetHandle(): ReactElement {
  const styles = useStyles();
  return <View style={styles.handle} />;
}

const useStyles = createStyles(({ colors }) => ({
  fill: { flex: 1 },
  background: {
    pointerEvents: 'none',
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.surface,
  },
  handle: {
    alignSelf: 'center',
    width: 38,
    height: 5,
    marginTop: spacing.sm,
    marginBottom: 2,
    borderRadius: radius.pill,
    backgroundColor: colors.border,
  },
  content: { gap: spacing.gap, paddingHorizontal: spacing.page, paddingTop: 10 },
  header: { flexDirection: 'row', gap: spacing.sm },
  close: { margin: -10, marginLeft: 0 },
  footer: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    left: 0,
    gap: spacing.sm,
    paddingHorizontal: spacing.page,
    paddingTop: spacing.gap,
    backgroundColor: colors.surface,
  },
}));
