const BYTECODE_LIMIT_BYTES = 6_000_000;
const DEVELOPMENT_MODULE_PATTERN =
  /^(dev|__tests__)\/|node_modules\/react-native-web\//;

/** Lists the reasons to reject a release bundle. Paths are relative to the project. */
export function findBundleViolations(
  modulePaths: string[],
  bytecodeSizeBytes: number,
): string[] {
  const violations = modulePaths
    .filter(modulePath => DEVELOPMENT_MODULE_PATTERN.test(modulePath))
    .map(modulePath => `contains the development module ${modulePath}`);
  if (bytecodeSizeBytes >= BYTECODE_LIMIT_BYTES) {
    violations.push(
      `bytecode is ${bytecodeSizeBytes} bytes, and must be under ${BYTECODE_LIMIT_BYTES}`,
    );
  }
  return violations;
}
