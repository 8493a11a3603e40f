import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Pill } from '@/components/atoms/Pill';
import { FormTextField } from '@/components/molecules/FormTextField';
import { spacing } from '@/theme/layout';
import { suggestBreeds } from './breeds';
import type { PatientFormControl } from './patientFormSchema';

/** Accepts any text, and offers common breeds that match it. */
export function BreedField({ control }: { control: PatientFormControl }): ReactElement {
  const { field, fieldState } = useController({ control, name: 'breed' });
  const suggestions = fieldState.isDirty ? suggestBreeds(field.value) : [];

  return (
    <View>
      <FormTextField
        control={control}
        name="breed"
        label="Breed"
        autoCapitalize="words"
        autoCorrect={false}
      />
      {suggestions.length > 0 && (
        <ScrollView
          horizontal
          keyboardShouldPersistTaps="handled"
          showsHorizontalScrollIndicator={false}
          style={styles.scrollView}
          contentContainerStyle={styles.suggestions}
        >
          {suggestions.map((breed) => (
            <Pill key={breed} label={breed} onPress={() => field.onChange(breed)} />
          ))}
        </ScrollView>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  scrollView: {
    marginTop: spacing.xs,
    marginBottom: -spacing.xs,
    marginHorizontal: -spacing.gutter,
  },
  suggestions: { gap: spacing.sm, paddingHorizontal: spacing.gutter },
});
