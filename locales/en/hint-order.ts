export const hintOrder = {};
