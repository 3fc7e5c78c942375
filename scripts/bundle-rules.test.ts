import {findBundleViolations} from './bundle-rules';

it.each([
  'dev/fakes/index.ts',
  '__tests__/setup.ts',
  'node_modules/react-native-web/dist/index.js',
])('rejects the module %s', modulePath => {
  expect(findBundleViolations([modulePath], 1)).toEqual([
    `contains the development module ${modulePath}`,
  ]);
});

it('accepts a dev directory inside a library', () => {
  expect(
    findBundleViolations(['node_modules/library/dev/index.js'], 1),
  ).toEqual([]);
});

it('accepts bytecode just under 6 MB', () => {
  expect(findBundleViolations(['App.tsx'], 5_999_999)).toEqual([]);
});

it('rejects bytecode of 6 MB', () => {
  expect(findBundleViolations(['App.tsx'], 6_000_000)).toEqual([
    'bytecode is 6000000 bytes, and must be under 6000000',
  ]);
});
