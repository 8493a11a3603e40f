import { createDecimalTextSchema } from './decimalText';
import { weightKgSchema } from './fields';

const weightTextSchema = createDecimalTextSchema(weightKgSchema);

describe('createDecimalTextSchema', () => {
  it.each(['9.5', '9,5', ' 9.5 ', '09.50', '９．５'])('parses "%s" as 9.5', (text) => {
    expect(weightTextSchema.parse(text)).toBe(9.5);
  });

  it.each(['0.5', ',5', '100'])('accepts the boundary value "%s"', (text) => {
    expect(weightTextSchema.safeParse(text).success).toBe(true);
  });

  it.each(['', 'nine', '9 5', '9.5.1', '-9', '1e1', '0.4', '100.1'])('rejects "%s"', (text) => {
    const { error } = weightTextSchema.safeParse(text);

    expect(error.issues[0].message).toBe('Enter a weight from 0.5 to 100 kg');
  });
});
