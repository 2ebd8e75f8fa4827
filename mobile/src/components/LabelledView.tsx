import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

/** Inside a button that is named by its content, has screen readers announce `label` instead of `children`. */
export function LabelledView({ label, children }: { label: string | undefined; children: ReactNode }): ReactElement {
  // View flattening would remove a view that has only a label.
  return (
    <View collapsable={false} aria-label={label}>
      {children}
    </View>
  );
}
