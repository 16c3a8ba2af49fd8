import { useState } from 'react';

import { ImportError } from '../domain/import/import-error';
import type { ImportReport } from '../domain/import/plan-merge';
import { useServices } from './use-services';

const READ_FAILURE_MESSAGE = 'Something went wrong while opening it. Choose it again.';

export type ImportState =
  | { status: 'idle' }
  | { status: 'reading' | 'saving'; progress: number }
  | { status: 'refused'; message: string }
  | { status: 'ready' | 'saveFailed' | 'saved'; report: ImportReport };

/** Neither function rejects: a failure becomes the state. */
export interface Import {
  state: ImportState;
  /** Opens the file picker and previews the file. Cancelling the picker keeps the state. */
  chooseFile: () => Promise<void>;
  /** Resolves to whether the previewed file was saved. */
  saveImport: (preview: ImportReport) => Promise<boolean>;
}

export function useImport(): Import {
  const { imports } = useServices();
  const [state, setState] = useState<ImportState>({ status: 'idle' });

  async function chooseFile(): Promise<void> {
    const showProgress = (progress: number): void => setState({ status: 'reading', progress });
    try {
      const file = await imports.pickFile();
      if (!file) return;
      showProgress(0);
      setState({ status: 'ready', report: await imports.previewImport(file, showProgress) });
    } catch (error) {
      const message = error instanceof ImportError ? error.message : READ_FAILURE_MESSAGE;
      setState({ status: 'refused', message });
    }
  }

  async function saveImport(preview: ImportReport): Promise<boolean> {
    const showProgress = (progress: number): void => setState({ status: 'saving', progress });
    showProgress(0);
    try {
      const report = await imports.applyImport(preview.content, showProgress);
      setState({ status: 'saved', report });
      return true;
    } catch {
      setState({ status: 'saveFailed', report: preview });
      return false;
    }
  }

  return { state, chooseFile, saveImport };
}
