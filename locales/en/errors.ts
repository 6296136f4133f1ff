export const errors = {
  writeFailed: 'Not saved yet. Is your device’s storage full?',
  databaseCorrupt: 'Your saved data is damaged. Changes cannot be saved.',
  erase: 'Erase',
  eraseFailed: 'That did not work. Nothing has been deleted.',
  goHome: 'Back to Home',
  unknownRoute: {
    title: 'Nothing hidden here',
    message: 'This page does not exist. Your finds and figures are safe.',
  },
  render: {
    title: 'Something went wrong',
    message: 'This screen could not be shown. Your saved finds and figures are safe.',
  },
  storage: {
    title: 'Your saved work could not be opened',
    full: 'This device’s storage is full. Free some space, then try again. Nothing has been deleted.',
    corrupt: 'The saved data is damaged. If trying again does not help, erase it and start again.',
    unknown: 'Nothing has been deleted. Please try again.',
    tooNew:
      'It was saved by a newer version of the app. Update the app to get it back. Nothing has been deleted.',
    erase: 'Erase and start again',
    eraseTitle: 'Erase all finds and figures?',
    eraseMessage: 'This cannot be undone.',
    eraseConfirm: 'Erase everything',
  },
};
