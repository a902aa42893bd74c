import { i18n } from './i18n';

/** Formats a size in the app's language, in decimal units as phones' own settings do. */
export const formatByteCount = (byteCount: number): string => {
  const formatValue = (
    unit: 'kilobytes' | 'megabytes' | 'gigabytes',
    value: number,
  ): string => {
    const maximumFractionDigits = value < 10 && unit !== 'kilobytes' ? 1 : 0;
    return i18n.t(`units.${unit}`, { value, maximumFractionDigits });
  };

  if (byteCount >= 999.5e6) return formatValue('gigabytes', byteCount / 1e9);
  if (byteCount >= 999.5e3) return formatValue('megabytes', byteCount / 1e6);
  return formatValue('kilobytes', byteCount / 1e3);
};
