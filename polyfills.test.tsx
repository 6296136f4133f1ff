// Node provides both of these, and a phone provides neither.
const { emitWarning } = process;
const { FinalizationRegistry: NodeFinalizationRegistry } = globalThis;

beforeEach(() => {
  jest.resetModules();
  // three sets this global on load, and warns when it is already set.
  Reflect.deleteProperty(globalThis, '__THREE__');
  Reflect.deleteProperty(process, 'emitWarning');
  Reflect.deleteProperty(globalThis, 'FinalizationRegistry');
});

afterEach(() => {
  process.emitWarning = emitWarning;
  globalThis.FinalizationRegistry = NodeFinalizationRegistry;
});

describe.each([
  { moduleName: '@react-three/fiber/native', exportName: 'Canvas' },
  { moduleName: 'three', exportName: 'WebGLRenderer' },
])('$moduleName', ({ moduleName, exportName }) => {
  test('fails to load without the polyfills', () => {
    expect(() => require(moduleName)).toThrow('process.emitWarning is not a function');
  });

  test('loads after the polyfills', () => {
    require('./polyfills');

    expect(require(moduleName)[exportName]).toEqual(expect.any(Function));
  });
});
