import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '@/theme/layout';
import { FieldBox } from '../atoms/FieldBox';
import { Icon, type IconName } from '../atoms/Icon';
import { Pressable } from '../atoms/Pressable';
import { Text } from '../atoms/Text';
import { Field, type FieldProps } from './Field';

interface PickerFieldProps extends FieldProps {
  valueText: string | null;
  placeholder: string;
  icon: IconName;
  onPress: () => unknown;
}

/** Looks like a text field and opens a picker. */
export function PickerField({
  valueText,
  placeholder,
  icon,
  onPress,
  ...fieldProps
}: PickerFieldProps): ReactElement {
  const text = valueText ?? placeholder;
  return (
    <Field {...fieldProps}>
      <Pressable aria-label={`${fieldProps.label}, ${text}`} feedback="opacity" onPress={onPress}>
        <FieldBox hasError={!!fieldProps.error}>
          <View style={styles.content}>
            <Text color={valueText === null ? 'textSecondary' : 'textPrimary'} style={styles.text}>
              {text}
            </Text>
            <Icon name={icon} color="textSecondary" />
          </View>
        </FieldBox>
      </Pressable>
    </Field>
  );
}

const styles = StyleSheet.create({
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.lg,
    paddingRight: spacing.md,
  },
  text: { flex: 1 },
});
