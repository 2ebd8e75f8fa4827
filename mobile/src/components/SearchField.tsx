import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { sizes } from '../theme';
import { Icon } from './Icon';
import { InputBox, type InputProps } from './InputBox';
import { Touchable } from './Touchable';

/** The API's limit for every `q` parameter. */
const MAX_QUERY_LENGTH = 500;

export function SearchField({
  label,
  value,
  onChangeText,
  ...inputProps
}: InputProps & {
  /** The accessible name. */
  label: string;
  value: string;
  onChangeText: (text: string) => void;
}): ReactElement {
  return (
    <InputBox
      role="searchbox"
      aria-label={label}
      value={value}
      onChangeText={onChangeText}
      maxLength={MAX_QUERY_LENGTH}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      leading={<Icon name="search-outline" color="muted" />}
      trailing={
        value !== '' && (
          <Touchable aria-label="Clear search" onPress={() => onChangeText('')} style={styles.clear}>
            <Icon name="close-circle" size={18} color="muted" />
          </Touchable>
        )
      }
      {...inputProps}
    />
  );
}

const styles = StyleSheet.create({
  clear: { width: sizes.touchTarget, height: sizes.touchTarget, alignItems: 'center', justifyContent: 'center' },
});
