import { getScenario, type Scenario } from './scenarios';

/** Removes `?scenario=` and `?overrides=` from the address, so that a reload keeps the progress. */
function takeScenarioFromUrl(): Scenario | null {
  const url = new URL(location.href);
  const name = url.searchParams.get('scenario');
  const overrides: Partial<Scenario> = JSON.parse(url.searchParams.get('overrides') ?? '{}');
  url.searchParams.delete('scenario');
  url.searchParams.delete('overrides');
  history.replaceState(null, '', url);
  return name === null ? null : getScenario(name, overrides);
}

export const requestedScenario = takeScenarioFromUrl();
