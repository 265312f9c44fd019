const DEVELOPMENT_MODULE_PATTERN =
  /^(dev|e2e|benchmarks|scripts)\/|^src\/.*(__tests__\/|\.test\.)/;

/** Throws if `modulePaths`, relative to the project root, includes tooling or test code. */
export function assertNoDevelopmentModules(modulePaths: string[]): void {
  // Paths in any other form would match nothing and pass.
  if (!modulePaths.includes('index.js')) {
    throw new Error('Invalid modulePaths: expected an index.js entry');
  }
  const developmentPaths = modulePaths.filter(modulePath =>
    DEVELOPMENT_MODULE_PATTERN.test(modulePath),
  );
  if (developmentPaths.length > 0) {
    throw new Error(
      `The release bundle contains development modules: ${developmentPaths.join(', ')}`,
    );
  }
}
