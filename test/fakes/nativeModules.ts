import {NativeModules} from 'react-native';

/**
 * For a `jest.mock` factory: loads a library's real JavaScript over a native
 * module whose methods are mocks. Tests reach them through `NativeModules`.
 */
export function loadWithNativeMock(
  packageName: string,
  moduleName: string,
  methodNames: string[],
): unknown {
  NativeModules[moduleName] = {
    getConstants: () => ({}),
    ...Object.fromEntries(methodNames.map(name => [name, jest.fn()])),
  };
  return jest.requireActual(packageName);
}
