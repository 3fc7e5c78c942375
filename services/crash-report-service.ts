export interface CrashReportService {
  /**
   * Reports a non-fatal error and never throws. `operation` is a constant such
   * as `sync.push`. The error's message is not sent: it can hold user text.
   */
  recordError(error: unknown, operation: string): void;
}
