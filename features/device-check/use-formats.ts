import { useMemo } from 'react';

import { FORMAT_LOCALES } from '@/hooks/use-date-format';
import { useLanguage } from '@/locales/use-language';

interface Formats {
  /** "14 ms" below a second, otherwise as `formatSeconds`. */
  formatDuration: (durationMs: number) => string;
  /** "1.4 s" */
  formatSeconds: (durationMs: number) => string;
  /** "10 Jan, 09:40" */
  formatTimestamp: (timestamp: number) => string;
}

export function useFormats(): Formats {
  const locale = FORMAT_LOCALES[useLanguage()];

  return useMemo(() => {
    const decimalFormat = new Intl.NumberFormat(locale, {
      minimumFractionDigits: 1,
      maximumFractionDigits: 1,
    });
    const timestampFormat = new Intl.DateTimeFormat(locale, {
      day: 'numeric',
      month: 'short',
      hour: '2-digit',
      minute: '2-digit',
    });
    const formatSeconds = (durationMs: number): string =>
      `${decimalFormat.format(durationMs / 1000)}\u00A0s`;

    return {
      formatSeconds,
      formatDuration: (durationMs) =>
        durationMs < 1000 ? `${Math.ceil(durationMs)}\u00A0ms` : formatSeconds(durationMs),
      formatTimestamp: (timestamp) => timestampFormat.format(timestamp).replaceAll(' ', '\u00A0'),
    };
  }, [locale]);
}
