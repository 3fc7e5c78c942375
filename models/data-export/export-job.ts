import type {IsoDateTime} from '../dates';

export interface ReportOptions {
  includesNotes: boolean;
  includesCosts: boolean;
  includesReceipts: boolean;
}

/** A null `boatId` stands for the whole account. */
export type ExportRequest =
  | {kind: 'archive'; boatId: string | null}
  | {kind: 'serviceHistory'; boatId: string; options: ReportOptions};

export type ExportStage =
  'preparing' | 'downloading' | 'compressing' | 'resizing' | 'printing';

export interface ExportProgress {
  stage: ExportStage;
  /** Null for a stage whose progress is unknown. */
  percentage: number | null;
}

export type OmissionReason =
  | 'notUploaded'
  | 'offline'
  | 'signedOut'
  | 'downloadFailed'
  | 'unreadable'
  | 'pdf'
  | 'overLimit';

export type FileLocation = {uri: string} | {reason: OmissionReason};

export interface OmittedFile {
  name: string;
  /** The file's directory in a ZIP file, or the date of a receipt. */
  detail?: string;
  reason: OmissionReason;
}

export interface ExportOutput {
  /** The URI of a temporary file. */
  uri: string;
  fileName: string;
  mime: string;
  omittedFiles: OmittedFile[];
}

export interface ExportResult extends ExportOutput {
  sizeBytes: number;
  createdAt: IsoDateTime;
}

export type ExportFailure = 'diskFull' | 'unexpected';

export type ExportJob =
  | ({status: 'running'} & ExportProgress)
  | {status: 'ready'; result: ExportResult}
  | {status: 'failed'; failure: ExportFailure};

/** At most one job exists for each key. */
export function getJobKey({kind, boatId}: ExportRequest): string {
  return `${kind}/${boatId ?? 'account'}`;
}
