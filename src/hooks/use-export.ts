import { useState } from 'react';

import { useServices } from './use-services';

export type ExportKind = 'backup' | 'spreadsheet';

export type ExportState =
  | { status: 'idle' }
  | { status: 'exporting'; kind: ExportKind; progress: number }
  | { status: 'failed'; kind: ExportKind };

export interface Export {
  state: ExportState;
  /** Writes the file and opens the share sheet. Never rejects. */
  startExport: (kind: ExportKind) => Promise<void>;
  dismiss: () => void;
}

export function useExport(): Export {
  const { exports } = useServices();
  const [state, setState] = useState<ExportState>({ status: 'idle' });

  async function startExport(kind: ExportKind): Promise<void> {
    const showProgress = (progress: number): void =>
      setState({ status: 'exporting', kind, progress });
    const writeFile = kind === 'backup' ? exports.exportBackup : exports.exportSessionsCsv;
    showProgress(0);
    try {
      const file = await writeFile(showProgress);
      showProgress(1);
      await file.share();
      setState({ status: 'idle' });
    } catch {
      setState({ status: 'failed', kind });
    }
  }

  return { state, startExport, dismiss: () => setState({ status: 'idle' }) };
}
