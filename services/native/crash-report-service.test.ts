import {getApps} from '@react-native-firebase/app';
import {recordError} from '@react-native-firebase/crashlytics';
import {createCrashReportService} from './crash-report-service';

jest.mock('@react-native-firebase/app', () => ({getApps: jest.fn(() => [{}])}));
jest.mock('@react-native-firebase/crashlytics', () => ({
  getCrashlytics: () => ({isCrashlyticsCollectionEnabled: true}),
  recordError: jest.fn(),
}));

beforeEach(() => jest.clearAllMocks());

function getReportedError(error: unknown) {
  createCrashReportService().recordError(error, 'sync.push');
  return jest.mocked(recordError).mock.lastCall?.[1];
}

it('replaces the message with the operation and error name', () => {
  expect(getReportedError(new TypeError('Sea Lark')).message).toBe(
    'sync.push: TypeError',
  );
});

it('keeps the stack frames but not message lines that resemble them', () => {
  const error = new Error('Moored\n  at Kiel');
  error.stack =
    'Error: Moored\n  at Kiel\n    at saveTrip (address at index.bundle:1:42)';

  expect(getReportedError(error).stack).toBe(
    'Error: sync.push: Error\n    at saveTrip (address at index.bundle:1:42)',
  );
});

it('reports only the type of a thrown value that is not an Error', () => {
  expect(getReportedError('Bearer token-1').message).toBe(
    'sync.push: thrown string',
  );
});

it('redacts an uncaught error before the library handles it', () => {
  const libraryHandler = jest.fn();
  ErrorUtils.setGlobalHandler(libraryHandler);
  createCrashReportService();

  ErrorUtils.getGlobalHandler()(new RangeError('Sea Lark'), true);

  expect(libraryHandler).toHaveBeenCalledWith(
    new Error('uncaught: RangeError'),
    true,
  );
});

it('drops reports when Firebase is not configured', () => {
  jest.mocked(getApps).mockReturnValueOnce([]);

  expect(getReportedError(new Error('failure'))).toBeUndefined();
});

it('drops reports when Firebase is not linked', () => {
  jest.mocked(getApps).mockImplementationOnce(() => {
    throw new Error('Native module not found');
  });

  expect(getReportedError(new Error('failure'))).toBeUndefined();
});
