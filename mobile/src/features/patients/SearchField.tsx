import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { FieldBox, useFocusState } from '@/components/atoms/FieldBox';
import { Icon } from '@/components/atoms/Icon';
import { IconButton } from '@/components/atoms/IconButton';
import { TextInput } from '@/components/atoms/TextInput';
import { borderWidths, sizes, spacing } from '@/theme/layout';

const MAX_SEARCH_LENGTH = 200;

interface SearchFieldProps {
  value: string;
  onChangeText: (text: string) => void;
  /** Also the accessible name. */
  placeholder: string;
}

export function SearchField({ value, onChangeText, placeholder }: SearchFieldProps): ReactElement {
  const [isFocused, focusHandlers] = useFocusState();

  return (
    <FieldBox isFocused={isFocused} minHeight={sizes.touchTarget}>
      <View style={styles.icon}>
        <Icon name="search-outline" color="textSecondary" />
      </View>
      <TextInput
        role="searchbox"
        aria-label={placeholder}
        placeholder={placeholder}
        value={value}
        maxLength={MAX_SEARCH_LENGTH}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        onChangeText={onChangeText}
        {...focusHandlers}
        style={styles.input}
      />
      {value !== '' && (
        <View style={styles.clearButton}>
          <IconButton
            icon="close-circle"
            iconSize={18}
            color="textSecondary"
            label="Clear search"
            onPress={() => onChangeText('')}
          />
        </View>
      )}
    </FieldBox>
  );
}

const styles = StyleSheet.create({
  icon: { paddingLeft: spacing.md },
  input: { paddingLeft: spacing.sm, paddingRight: spacing.sm },
  clearButton: { marginVertical: -borderWidths.regular },
});
