import { StyleSheet, View } from 'react-native';

import { palette, sizes, spacing } from '@/theme/theme';

import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { TextBox } from './TextBox';

/** Each word becomes an SQL condition, and SQLite limits their number. */
const MAX_SEARCH_LENGTH = 200;

interface SearchFieldProps {
  label: string;
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField({ label, value, onChangeText }: SearchFieldProps) {
  return (
    <View style={styles.field}>
      <TextBox
        aria-label={label}
        placeholder={label}
        value={value}
        onChangeText={onChangeText}
        maxLength={MAX_SEARCH_LENGTH}
        autoCorrect={false}
        enterKeyHint="search"
        style={styles.input}
      />
      <View style={styles.searchIcon}>
        <Icon name="search" color={palette.secondaryOnLight} />
      </View>
      {value !== '' && (
        <IconButton
          label="Clear search"
          icon="close"
          color={palette.navy}
          onPress={() => onChangeText('')}
          style={styles.clearButton}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { justifyContent: 'center' },
  input: { paddingHorizontal: sizes.touchTarget - spacing.xs },
  searchIcon: { position: 'absolute', left: spacing.md, pointerEvents: 'none' },
  clearButton: { position: 'absolute', right: 0 },
});
