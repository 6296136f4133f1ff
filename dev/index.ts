import '@/polyfills';

import { AppRegistry } from 'react-native';

import { registerApp } from '@/register-app';
import { bundledContent } from '@/services/bundled-content';

import { createFakeAr } from './ar/create-fake-ar';
import { installBrowserAccommodations } from './browser-accommodations';
import { createBrowserDependencies } from './create-browser-dependencies';
import { injectFailure } from './scenarios/inject-failure';
import { getScenario, type Scenario } from './scenarios/scenarios';
import { seedStorage } from './scenarios/seed-storage';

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

async function startPreview(): Promise<void> {
  installBrowserAccommodations();
  const requestedScenario = takeScenarioFromUrl();
  const scenario = requestedScenario ?? getScenario('nothing_found');
  const fakeAr = createFakeAr(bundledContent, {
    isSupported: scenario.isArSupported,
    canStart: scenario.canArStart,
  });
  const dependencies = await createBrowserDependencies(scenario, fakeAr);

  if (requestedScenario) {
    localStorage.clear();
    await dependencies.databaseFile.deleteFile();
    await seedStorage(dependencies, requestedScenario);
  }
  registerApp(injectFailure(dependencies, scenario.failure));

  AppRegistry.registerComponent('ar-controls', () => fakeAr.ArControlPanel);
  AppRegistry.runApplication('ar-controls', { rootTag: document.getElementById('ar-controls') });
}

void startPreview();
