import { useImperativeHandle, useRef, useState } from 'react';
import type { ComponentType, ReactNode, Ref } from 'react';
import { View } from 'react-native';

/** The library's own mock always renders its content, so a test could not distinguish an open sheet from a closed one. */
export function BottomSheetModal({
  ref,
  children,
  handleComponent: Handle,
  onChange,
  onDismiss,
}: {
  ref: Ref<unknown>;
  children: ReactNode;
  handleComponent?: ComponentType | null;
  onChange?: (index: number) => void;
  onDismiss?: () => void;
}): ReactNode {
  const [isPresented, setIsPresented] = useState(false);
  const isPresentedRef = useRef(false);

  function updatePresentation(shouldPresent: boolean): void {
    if (isPresentedRef.current === shouldPresent) return;
    isPresentedRef.current = shouldPresent;
    setIsPresented(shouldPresent);
    onChange?.(shouldPresent ? 0 : -1);
    if (!shouldPresent) onDismiss?.();
  }

  useImperativeHandle(ref, () => ({
    present: () => updatePresentation(true),
    dismiss: () => updatePresentation(false),
    close: () => updatePresentation(false),
  }));

  if (!isPresented) return null;
  return (
    <View>
      {Handle && <Handle />}
      {children}
    </View>
  );
}
