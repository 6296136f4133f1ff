import { measureDuration, type CheckContext } from './check-context';
import { createResult, type CheckResult } from './check-result';

const PROBE_KEY = 'deviceCheck';

export async function checkStorage(context: CheckContext): Promise<CheckResult> {
  const durationMs = await measureDuration(context, context.probeDatabase);
  return createResult({ type: 'roundTrip', durationMs }, null);
}

export async function checkPreferences(context: CheckContext): Promise<CheckResult> {
  const probeValue = context.generateId();
  const durationMs = await measureDuration(context, () => {
    for (const storage of [context.keyValueStorage, context.settingsStorage]) {
      storage.setString(PROBE_KEY, probeValue);
      if (storage.getString(PROBE_KEY) !== probeValue) {
        throw new Error(`key ${PROBE_KEY} did not keep its value`);
      }
    }
  });
  return createResult({ type: 'roundTrip', durationMs }, null);
}
