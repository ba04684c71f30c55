import * as v from 'valibot';

export const SETTINGS_STORAGE_KEY = 'rimwise.settings';

/** A missing or damaged field falls back to its default and leaves the others intact. */
const settingsSchema = v.object({
  unit: v.fallback(v.picklist(['oz', 'g']), 'oz'),
  defaultRecipient: v.fallback(v.string(), ''),
  shopName: v.fallback(v.string(), ''),
  accountNumber: v.fallback(v.string(), ''),
  language: v.fallback(v.picklist(['system', 'en', 'es']), 'system'),
  leadFreeOnly: v.fallback(v.boolean(), false),
});

export type Settings = v.InferOutput<typeof settingsSchema>;
export type LanguageSetting = Settings['language'];

export const defaultSettings: Settings = v.parse(settingsSchema, {});

const storedSettingsSchema = v.fallback(
  v.pipe(v.string(), v.parseJson(), settingsSchema),
  defaultSettings,
);

export function parseSettings(json: string | null): Settings {
  return v.parse(storedSettingsSchema, json);
}
