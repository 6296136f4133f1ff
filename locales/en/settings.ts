export const settings = {
  tutorials: 'Tutorials',
  privacy: 'Privacy',
  privacyTitle: 'Your work stays with you',
  privacyNote:
    'This app collects no data and sends nothing. Your finds, quiz answers, figures and the names you type stay on this device. The camera picture is never saved.',
  arCoreNotice:
    'This app runs on Google Play Services for AR (ARCore), which is provided by Google and governed by the Google Privacy Policy: policies.google.com/privacy',
  aboutSection: 'About the app',
  about: 'Museum and imprint',
  imprint: 'Imprint',
  accessibility: 'Accessibility statement',
  imageCredits: 'Image credits',
  licenses: 'Licences',
  licensesIntroduction: 'This app is built with these open-source libraries and typefaces.',
  staff: 'For museum staff',
  loanMode: 'Loan mode',
  loanModeDescription:
    'For devices that the museum lends out. Home gets a “Next visitor” button, and after 30 minutes unused the app asks “Still you?”',
  version: 'Version {{version}}',
  reset: {
    action: 'Reset progress',
    progressTitle: 'Reset your progress?',
    progressMessage:
      'All twelve objects go back into hiding, and your quiz answers and album are cleared.',
    progressConfirm: 'Reset',
    creations: {
      title: 'Delete your artworks too?',
      message: 'Deleting them cannot be undone, and gets this device ready for the next visitor.',
      delete: 'Delete artworks',
      keep: 'Keep artworks',
    },
    visitor: {
      title: 'Reset everything else too?',
      message:
        'This deletes your language and artist name, and gets this device ready for the next visitor.',
      delete: 'Reset everything',
      keep: 'Only my progress',
    },
    completed: 'Progress reset.',
    completedWithCreations: 'Progress reset. Your artworks are still in the Studio.',
  },
};
