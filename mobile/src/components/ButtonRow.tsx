import { Children, isValidElement, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

/** Buttons side by side, stacked when they do not fit. The last one takes the spare width, unless `isEven` is set. */
export function ButtonRow({ children, isEven = false }: { children: ReactNode; isEven?: boolean }): ReactElement {
  const buttons = Children.toArray(children).filter(isValidElement);
  return (
    <View style={styles.row}>
      {buttons.map((button, index) => (
        <View
          key={button.key}
          style={[styles.cell, isEven ? styles.even : index === buttons.length - 1 && styles.main]}
        >
          {button}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: 10 },
  cell: { flexGrow: 1, maxWidth: '100%' },
  even: { minWidth: '46%' },
  main: { flexGrow: 100 },
});
