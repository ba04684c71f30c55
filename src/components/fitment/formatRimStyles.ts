import { listClipStyleCodes, type RimFitment } from '../../domain/fitment';

/** Formats `MC`, `FN / IAW`, or `?` while the style depends on the trim. */
export function formatRimStyles({ rules, needsTrim }: RimFitment): string {
  return needsTrim ? '?' : listClipStyleCodes(rules).join(' / ');
}
