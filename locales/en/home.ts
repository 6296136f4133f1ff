export const home = {
  foundSuffix: '/12 found',
  collectedSuffix: '/12 collected',
  opensGallery: 'Opens the Gallery',
  uncollected_one: 'One find is waiting in the Gallery',
  uncollected_other: '{{count}} finds are waiting in the Gallery',
  nextFind: 'Your next find',
  changeOrder: 'Change order',
  lookFor: 'Look for: {{clue}}',
  startScanning: 'Start scanning',
  allFoundMessage: 'You have an artist’s eye. What will you make of your twelve finds?',
  openWorkshop: 'Build your figure',
};
