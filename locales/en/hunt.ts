export const hunt = {};
