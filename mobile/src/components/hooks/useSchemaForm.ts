import { toNestErrors } from '@hookform/resolvers';
import {
  useForm,
  type FieldErrors,
  type FieldValues,
  type UseFormProps,
  type UseFormReturn,
} from 'react-hook-form';
import type { ZodType } from 'zod';

/**
 * Returns a form that schema validates and transforms; each field shows its first issue.
 * Metro resolves @hookform/resolvers/zod as CommonJS, which would bundle react-hook-form twice.
 */
export function useSchemaForm<TInput extends FieldValues, TOutput>(
  schema: ZodType<TOutput, TInput>,
  options: Omit<UseFormProps<TInput, unknown, TOutput>, 'resolver'>,
): UseFormReturn<TInput, unknown, TOutput> {
  return useForm<TInput, unknown, TOutput>({
    ...options,
    async resolver(values, _context, resolverOptions) {
      const result = await schema.safeParseAsync(values);
      if (result.success) return { values: result.data, errors: {} };

      const errorsByPath: FieldErrors = {};
      for (const { path, code, message } of result.error.issues) {
        errorsByPath[path.join('.')] ??= { type: code, message };
      }
      return { values: {}, errors: toNestErrors(errorsByPath, resolverOptions) };
    },
  });
}
