// fiber's native build requires three.cjs, which calls process.emitWarning on load. React Native
// does not define it, so both entry points import this module first.
process.emitWarning ??= (): void => undefined;
