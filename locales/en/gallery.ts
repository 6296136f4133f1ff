export const gallery = {
  modelsLoading: 'Loading the 3D view',
  modelsFailedTitle: 'The 3D view didn’t load',
  modelsFailedMessage: 'Your objects and figures are safe.',
};
