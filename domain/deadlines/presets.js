// docs/rules/deadlines.md describes the properties of a preset and cites each interval.
import { UK_PRESETS } from './ukPresets.js';
import { US_PRESETS } from './usPresets.js';

export const DEADLINE_PRESETS = { UK_EU: UK_PRESETS, US: US_PRESETS };

export const PRESETS_BY_CODE = new Map(
  [...UK_PRESETS, ...US_PRESETS].map((preset) => [preset.code, preset]),
);

export const findDeadlinePreset = (code) => PRESETS_BY_CODE.get(code);
