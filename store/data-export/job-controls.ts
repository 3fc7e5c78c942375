import type {ExportStage} from '../../models/data-export/export-job';

export interface JobControls {
  signal: AbortSignal;
  /** `fraction` is the completed part of `stage`, from 0 to 1. */
  reportProgress: (stage: ExportStage, fraction?: number) => void;
}

/** React Native's `AbortSignal` has no `throwIfAborted`. */
export function throwIfAborted(signal: AbortSignal): void {
  if (signal.aborted) {
    throw new Error('The export job was aborted');
  }
}
