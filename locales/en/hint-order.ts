export const hintOrder = {
  title: 'Hint order',
  instruction: 'Drag to plan your own way through the museum.',
  statuses: { locked: 'Hidden', found: 'Found', collected: 'Collected' },
  next: 'Next',
  moveToFront: 'Make next',
  moveToFrontLabel: 'Make next: {{title}}',
  handleLabel: 'Position of {{title}}',
  position: '{{position}} of {{rowCount}}',
  moveUp: 'Move up',
  moveDown: 'Move down',
  moved: 'Moved to position {{position}}',
};
