import {assertNoDevelopmentModules} from './assertNoDevelopmentModules';

describe('assertNoDevelopmentModules', () => {
  it('accepts app and library modules', () => {
    const modulePaths = ['index.js', 'App.tsx', 'node_modules/a/dev/index.js'];

    expect(() => assertNoDevelopmentModules(modulePaths)).not.toThrow();
  });

  it.each([
    'dev/fakes/fakeSql.ts',
    'dev/fake-geocoder/addresses.json',
    'src/platform/native/__tests__/nitroModulesMock.ts',
    'src/models/redactError.test.ts',
  ])('rejects %s', modulePath => {
    expect(() => assertNoDevelopmentModules(['index.js', modulePath])).toThrow(
      modulePath,
    );
  });

  it('rejects paths that are not relative to the project root', () => {
    expect(() => assertNoDevelopmentModules(['/project/index.js'])).toThrow(
      'Invalid modulePaths',
    );
  });
});
