import type * as FirebaseAppModule from '@react-native-firebase/app';
import type * as CrashlyticsModule from '@react-native-firebase/crashlytics';
import type {CrashReportService} from '../crash-report-service';

export function createCrashReportService(): CrashReportService {
  const library = loadCrashlytics();
  if (!library) {
    return {recordError: () => {}};
  }
  // getCrashlytics() installs the global error handler that is wrapped below.
  const crashlytics = library.getCrashlytics();
  if (crashlytics.isCrashlyticsCollectionEnabled) {
    const reportUncaughtError = ErrorUtils.getGlobalHandler();
    ErrorUtils.setGlobalHandler((error, isFatal) =>
      reportUncaughtError(redactError(error, 'uncaught'), isFatal),
    );
  }
  return {
    recordError: (error, operation) =>
      library.recordError(
        crashlytics,
        redactError(error, operation),
        operation,
      ),
  };
}

/** Returns null in a build without Firebase configuration files. */
function loadCrashlytics(): typeof CrashlyticsModule | null {
  try {
    // The library throws on load when its native module is not linked. Metro
    // lets this catch the error only while index.js is still being evaluated.
    const firebase: typeof FirebaseAppModule = require('@react-native-firebase/app');
    return firebase.getApps().length > 0
      ? require('@react-native-firebase/crashlytics')
      : null;
  } catch {
    return null;
  }
}

/** Keeps only the error's name and stack frames. */
function redactError(error: unknown, operation: string): Error {
  if (!(error instanceof Error)) {
    return new Error(`${operation}: thrown ${typeof error}`);
  }
  const redactedError = new Error(`${operation}: ${error.name}`);
  // The stack starts with the message, whose lines can look like frames.
  const stackLines = (error.stack ?? '').replace(error.message, '').split('\n');
  const frames = stackLines.filter(line => /^\s+at /.test(line));
  redactedError.stack = [String(redactedError), ...frames].join('\n');
  return redactedError;
}
