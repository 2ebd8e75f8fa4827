import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

/** Inside a button that is named by its content, has screen readers announce `label` instead of `children`. */
export function LabelledView({ label, children }: { label: string | undefined; children: ReactNode }): ReactElement {
  // View flattening would remove a view that has only a label.
  // Android keeps a view's `contentDescription` when its label is removed, so `key` replaces the view.
  return (
    <View key={label} collapsable={false} aria-label={label}>
      {children}
    </View>
  );
}
