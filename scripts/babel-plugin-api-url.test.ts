import {transformSync} from '@babel/core';
import apiUrlPlugin from './babel-plugin-api-url';

afterEach(() => jest.restoreAllMocks());

function inlineApiUrl(envName: string, apiUrl: string | undefined) {
  jest.replaceProperty(process, 'env', {
    ...process.env,
    HULLKEEP_API_URL: apiUrl,
  });
  return transformSync('url = process.env.HULLKEEP_API_URL;', {
    configFile: false,
    envName,
    plugins: [apiUrlPlugin],
  }).code;
}

it('inlines the URL without a trailing slash', () => {
  expect(inlineApiUrl('production', 'https://api.hullkeep.test/')).toBe(
    'url = "https://api.hullkeep.test";',
  );
});

it('needs no URL in development', () => {
  expect(inlineApiUrl('development', undefined)).toBe('url = "";');
});

it.each([
  undefined,
  'http://api.hullkeep.test',
  'api.hullkeep.test',
  'https://',
])('fails a release with the URL %s', apiUrl => {
  expect(() => inlineApiUrl('production', apiUrl)).toThrow(
    'requires an https:// URL in HULLKEEP_API_URL',
  );
});
