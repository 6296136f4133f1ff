import '@/polyfills';

import { AppRegistry } from 'react-native';

// Precedes the app, because expo-router reads the address when it is imported.
import { requestedScenario } from './scenarios/requested-scenario';

import { registerApp } from '@/register-app';
import { bundledContent } from '@/services/bundled-content';

import { createFakeAr } from './ar/create-fake-ar';
import { installBrowserAccommodations } from './browser-accommodations';
import { createBrowserDependencies } from './create-browser-dependencies';
import { injectFailure } from './scenarios/inject-failure';
import { getScenario } from './scenarios/scenarios';
import { seedStorage } from './scenarios/seed-storage';

async function startPreview(): Promise<void> {
  installBrowserAccommodations();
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
