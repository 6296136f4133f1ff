export const loan = {
  nextVisitor: 'Next visitor',
  handover: {
    title: 'Next visitor?',
    message: 'All finds, figures and names will be deleted.',
    confirm: 'Start afresh',
  },
  postcards: {
    invitation: 'Take a photo of your postcards first.',
    open: 'Show postcard {{postcardNumber}}',
  },
  idle: {
    title: 'Still you?',
    figureCount_one: '{{count}} figure',
    figureCount_other: '{{count}} figures',
    resume: 'Yes, carry on',
    newVisitor: 'I’m a new visitor',
    note: 'A new visitor starts with nothing.',
  },
};
