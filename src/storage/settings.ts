import * as v from 'valibot';

import { METHODS } from '@/content/methods';
import { LOCALES } from '@/domain/locale';

import { createStoredValue } from './storedValue';

const settingsSchema = v.object({
  /** Null follows the device language. */
  locale: v.nullable(v.picklist(LOCALES)),
  disclaimerAccepted: v.boolean(),
  /** The method last chosen on Scenario Detail. */
  method: v.picklist(METHODS),
  voiceCuesEnabled: v.boolean(),
  reminderEnabled: v.boolean(),
  reminderTime: v.object({
    hour: v.pipe(v.number(), v.integer(), v.minValue(0), v.maxValue(23)),
    minute: v.pipe(v.number(), v.integer(), v.minValue(0), v.maxValue(59)),
  }),
});

export type Settings = v.InferOutput<typeof settingsSchema>;

export const storedSettings = createStoredValue<Settings>({
  key: 'settings',
  schema: settingsSchema,
  defaultValue: {
    locale: null,
    disclaimerAccepted: false,
    method: 'hands',
    voiceCuesEnabled: true,
    reminderEnabled: false,
    reminderTime: { hour: 21, minute: 30 },
  },
});
