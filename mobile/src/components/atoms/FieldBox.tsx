import { useState, type ReactElement, type ReactNode } from 'react';
import { View, type TextInputProps } from 'react-native';
import { borderWidths, radii, sizes } from '@/theme/layout';
import { createThemedStyles } from '@/theme/useTheme';

interface FieldBoxProps {
  isFocused?: boolean;
  hasError?: boolean;
  minHeight?: number;
  children: ReactNode;
}

type FocusHandlers = Pick<TextInputProps, 'onFocus' | 'onBlur'>;

/** Returns FieldBox's isFocused, and the props that track it on an input and call the handlers. */
export function useFocusState({ onFocus, onBlur }: FocusHandlers = {}): [boolean, FocusHandlers] {
  const [isFocused, setIsFocused] = useState(false);
  const focusHandlers: FocusHandlers = {
    onFocus(event) {
      setIsFocused(true);
      onFocus?.(event);
    },
    onBlur(event) {
      setIsFocused(false);
      onBlur?.(event);
    },
  };
  return [isFocused, focusHandlers];
}

/** The bordered row that holds an input and its accessories. */
export function FieldBox({
  isFocused = false,
  hasError = false,
  minHeight = sizes.field,
  children,
}: FieldBoxProps): ReactElement {
  const styles = useStyles();
  return (
    <View
      style={[styles.box, { minHeight }, isFocused && styles.focused, hasError && styles.invalid]}
    >
      {children}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radii.field,
    borderWidth: borderWidths.regular,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  focused: { borderColor: colors.primary },
  invalid: { borderColor: colors.danger },
}));
