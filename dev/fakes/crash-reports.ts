import type {CrashReportService} from '../../services/crash-report-service';

export interface CrashReport {
  error: unknown;
  operation: string;
}

export interface FakeCrashReports extends CrashReportService {
  listReports(): CrashReport[];
}

export function createFakeCrashReports(): FakeCrashReports {
  const reports: CrashReport[] = [];
  return {
    recordError(error, operation) {
      reports.push({error, operation});
    },
    listReports: () => [...reports],
  };
}
