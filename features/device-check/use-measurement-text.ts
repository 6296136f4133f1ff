import { useTranslation } from 'react-i18next';

import { joinLabels } from '@/locales/join-labels';

import type { Measurement } from './checks/check-result';
import { useFormats } from './use-formats';

/** What was measured, and the figure that decides the check. */
type MeasurementText = [detail: string, value: string];

export function useMeasurementText(): (measurement: Measurement) => MeasurementText {
  const { t } = useTranslation('translation', { keyPrefix: 'deviceCheck.measurements' });
  const { formatDuration } = useFormats();

  return (measurement) => {
    switch (measurement.type) {
      case 'roundTrip':
      case 'arStart':
        return [t(measurement.type), formatDuration(measurement.durationMs)];
      case 'models':
        return [t('models', measurement), formatDuration(measurement.durationMs)];
      case 'frameRate':
        return [t('parts', measurement), t('frameRate', measurement)];
      case 'thumbnail':
        return [
          t('coverage', { percent: Math.round(100 * measurement.coverage) }),
          formatDuration(measurement.durationMs),
        ];
      case 'voices':
        return ['', t('voices', measurement)];
      case 'cameraAccess':
        return ['', t('cameraAccess')];
      case 'markers': {
        const { markerDurationMs, durationMs } = measurement;
        const perMarker =
          markerDurationMs === null
            ? ''
            : t('perMarker', { duration: formatDuration(markerDurationMs) });
        return [joinLabels([t('markers', measurement), perMarker]), formatDuration(durationMs)];
      }
    }
  };
}
