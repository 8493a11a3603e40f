import { z } from 'zod';
import { createTextSchema } from '../records';
import type { DateOrder, LocaleDefaults } from './locale';
import { weightUnitSchema } from './weight';

const MAX_PHONE_LENGTH = 40;
const MAX_ADDRESS_LENGTH = 200;
const MAX_EMAIL_LENGTH = 254;

const paperSizeSchema = z.enum(['a4', 'letter']);
export type PaperSize = z.infer<typeof paperSizeSchema>;

/** Empty text means that the clinic has not given the value. */
export const clinicSettingsSchema = z.object({
  weightUnit: weightUnitSchema,
  paperSize: paperSizeSchema,
  phone: createTextSchema(MAX_PHONE_LENGTH).regex(/^$|\p{Nd}/u, 'Enter a phone number'),
  /** Can have several lines. */
  address: createTextSchema(MAX_ADDRESS_LENGTH),
  email: createTextSchema(MAX_EMAIL_LENGTH).regex(
    /^$|^[^\s@]+@[^\s@]+\.[^\s@.]+$/,
    'Enter an email address, such as hello@clinic.com',
  ),
});
export type ClinicSettings = z.infer<typeof clinicSettingsSchema>;

/** The settings that someone has set. The server stores these alone. */
export const storedSettingsSchema = clinicSettingsSchema.partial();
export type StoredSettings = z.infer<typeof storedSettingsSchema>;

/** What screens and reports read. dateOrder belongs to the phone and does not sync. */
export interface ResolvedSettings extends ClinicSettings {
  dateOrder: DateOrder;
}

/**
 * Fills in the unset values. An unset weightUnit is kg in every locale: the app sets it when it
 * creates a clinic, so a clinic without one has typed its weights in kg.
 */
export function resolveSettings(
  storedSettings: StoredSettings,
  { paperSize, dateOrder }: Omit<LocaleDefaults, 'weightUnit'>,
): ResolvedSettings {
  const defaults = { weightUnit: 'kg' as const, paperSize, phone: '', address: '', email: '' };
  return { ...defaults, ...storedSettings, dateOrder };
}
