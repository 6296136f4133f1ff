const VOICE_REMEDY = 'Download one in the device’s speech settings. Everything else works without.';

export const deviceCheck = {
  title: 'Device check',
  running: 'Checking …',
  verdict: '{{passedCount}} of {{checkCount}} passed',
  runAgain: 'Run again',
  needs: 'Needs “{{prerequisite}}”',
  stage: {
    wait: 'This takes about a minute and changes no finds or figures.',
    ar: 'Hold the device up and point it into the room.',
  },
  checks: {
    storage: 'Storage',
    preferences: 'Preferences',
    models: 'Models',
    frameRate: '3D',
    thumbnail: 'Thumbnail',
    voices: 'Voices',
    camera: 'Camera',
    arStart: 'AR start',
    markers: 'Markers',
  },
  statuses: {
    waiting: 'Waiting',
    running: 'Running',
    passed: 'Passed',
    failed: 'Failed',
    skipped: 'Not checked',
  },
  measurements: {
    roundTrip: 'Write and read',
    models: '{{modelCount}} loaded',
    parts: '{{partCount}} parts',
    frameRate: '{{framesPerSecond}}\u00A0fps',
    coverage: '{{percent}}% drawn',
    voices: '{{voiceCount}} of {{languageCount}} languages',
    cameraAccess: 'Allowed',
    arStart: 'First picture',
    markers: '{{readyMarkerCount}} of {{markerCount}}',
    perMarker: '{{duration}} each',
  },
  failures: {
    storageFull: {
      cause: 'The device’s storage is full.',
      remedy: 'Delete photos, videos or other apps.',
    },
    storageCorrupt: {
      cause: 'The saved data is damaged.',
      remedy: 'In Settings, reset the progress and delete everything else too.',
    },
    notSaved: {
      cause: 'The device did not save a test value.',
      remedy: 'Free some storage and restart the device.',
    },
    modelsUnreadable: {
      cause: 'The 3D objects could not be loaded.',
      remedy: 'Free some storage. If that does not help, install the app again.',
    },
    frameRateLow: {
      cause: 'Large figures will stutter.',
      remedy: 'Turn off power saving, close other apps and let the device cool down.',
    },
    thumbnailBlank: {
      cause: 'The saved picture shows no figure.',
      remedy: 'Figures are still saved. Send a screenshot to whoever looks after the app.',
    },
    voiceMissing_de: { cause: 'No German voice is installed.', remedy: VOICE_REMEDY },
    voiceMissing_en: { cause: 'No English voice is installed.', remedy: VOICE_REMEDY },
    voiceMissing_all: { cause: 'No German or English voice is installed.', remedy: VOICE_REMEDY },
    unsupported: {
      cause: 'This device does not support AR.',
      remedy: 'Visitors can type the plaques’ numbers. For scanning, use another device.',
    },
    undetermined: {
      cause: 'Camera access has not been allowed yet.',
      remedy: 'Allow it when the device asks.',
    },
    denied: {
      cause: 'Camera access is turned off.',
      remedy: 'Allow it in the device’s settings.',
    },
    startFailure: {
      cause: 'The camera sent no picture.',
      remedy:
        'Uncover the lens and close other camera apps. On Android, install or update “Google Play Services for AR”.',
    },
    notTracking: {
      cause: 'The camera could not find its bearings.',
      remedy: 'Uncover the lens, point it into a lit room and run the check again.',
    },
    markersSlow: {
      cause: 'The plaques were not all ready after a minute.',
      remedy:
        'Run the check again, pointing into a lit room. If it stays slow, use a newer device or fewer markers.',
    },
    timeout: {
      cause: 'The device did not answer in time.',
      remedy: 'Restart it and run the check again.',
    },
    unexpectedError: {
      cause: 'An error stopped this check.',
      remedy: 'Restart the device. If it happens again, send a screenshot of the error log.',
    },
  },
  errorLog: {
    title: 'Error log',
    empty: 'No errors have been recorded.',
    showAll: 'Show all {{entryCount}}',
  },
  walk: {
    title: 'Walk the plaques',
    introduction: 'Scan each plaque in the light that visitors will have.',
    start: 'Start the walk',
    continue: 'Continue scanning',
    continueIn: 'Continue in {{room}}',
    showList: 'Show the results',
    openList: 'Show the results: {{recognizedCount}}/{{plaqueCount}}',
    listTitle: 'Plaques',
    withoutRoom: 'No room',
    progress: '{{recognizedCount}} of {{plaqueCount}} recognised',
    next: 'Next',
    complete: 'Every plaque was recognised.',
    remedy:
      'Times count from when the camera is held still. If a plaque is slow or is not recognised, look for glare, dim light or a print of the wrong size.',
    filter: 'Only unscanned and slow',
    statuses: { recognized: 'Recognised', slow: 'Slow', pending: 'Not scanned' },
    clear: {
      action: 'Start a new walk',
      title: 'Start a new walk?',
      message: 'The results so far are cleared. Finds and figures stay.',
      confirm: 'Clear the results',
    },
  },
};
