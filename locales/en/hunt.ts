export const hunt = {
  cameraAccess: {
    hunt: {
      title: 'The hunt needs your camera',
      message:
        'Findling uses it to recognise the sculptures. No picture is saved or sent anywhere.',
    },
    workshop: {
      title: 'AR needs your camera',
      message:
        'Findling uses it to stand your figure in the room. No picture is saved or sent anywhere.',
    },
    denied: 'Camera access is off. Turn it on in the settings. No picture is saved.',
    request: 'Turn on the camera',
  },
  unsupported: {
    title: 'Scanning needs a supported device',
    message: 'You can still find all 12 objects: type the number on each sculpture’s plaque.',
  },
  startFailure: {
    title: 'The camera didn’t start',
    message: 'Close other apps that use the camera, then try again.',
    messageAndroid:
      'Install or update “Google Play Services for AR”, close other apps that use the camera, then try again.',
  },
  starting: 'Starting the camera …',
  searching: 'Point at a sculpture’s plaque',
  preparing: 'Loading plaques · {{readyMarkerCount}}/{{markerCount}}',
  coaching: {
    title: 'Fill the frame with the pattern',
    message: 'Step closer and hold still.',
    preparingMessage: 'Step closer. Some plaques are loading.',
    typeNumber: 'Type its number',
  },
  stabilizing: 'Hold still …',
  trackingWarning: 'Move closer / more light',
  glowingObject: 'Glowing object',
  tapObject: 'Tap the object',
  objectAppeared: 'Something is hidden at {{title}}. Tap the object.',
  noObject: 'No object here – keep looking',
  inAlbum: 'This work is now in your album.',
  alreadyFound: 'Already found: {{name}}',
  readMore: 'Read more',
  dismissCard: 'Got it',
  readyToCollect: 'Object ready to collect in the Gallery',
  collectFirst: 'Collect finds',
  opensHint: 'Opens the whole hint',
  keepSearching: 'Keep searching',
  plaqueCode: {
    open: 'Type the plaque’s number',
    openFromNotice: 'Type a plaque’s number',
    title: 'Plaque number',
    instruction: 'Type the four digits on the sculpture’s plaque.',
    enteredDigits: 'Typed so far: {{digits}}',
    noDigits: 'Nothing typed yet',
    deleteDigit: 'Delete last digit',
    clear: 'Again',
    mistyped: 'That number isn’t quite right. Tap\u00A0“Again”.',
    unknown: 'No sculpture here has this number. Tap\u00A0“Again”.',
  },
};
