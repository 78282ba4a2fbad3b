import { useEffect, useRef, useState } from 'react';

import { deliver } from '../../services/exports/deliver';
import type { Destination, Format } from '../../services/exports/file';
import { yieldToEvents } from '../../services/exports/makeGif';
import { useAppDispatch } from '../../state/hooks';
import { announce } from '../../state/notices';

/** Makes a file's bytes, or null once `signal` is aborted. */
export type Maker = (signal: AbortSignal, onProgress: (share: number) => void) => Promise<Uint8Array | null>;

export interface Work {
  /** How much is done, where the maker can tell. */
  share?: number;
  /** Absent once the file is being handed over. */
  cancel?(): void;
}

/** A large picture holds up the thread. This is time for the sign of work to appear, and for a cancel that waited. */
const PAUSE_MS = 60;

/** Runs one export at a time. Leaving the page cancels it. `run` rejects if the export fails. */
export function useExport() {
  const dispatch = useAppDispatch();
  const running = useRef<AbortController>(null);
  const [work, setWork] = useState<Work | null>(null);
  useEffect(() => () => running.current?.abort(), []);

  async function run(format: Format, destination: Destination, make: Maker): Promise<void> {
    if (running.current) return;
    const job = (running.current = new AbortController());
    const { signal } = job;
    const cancel = () => job.abort();
    signal.addEventListener('abort', () => {
      running.current = null;
      setWork(null);
    });
    setWork({ cancel });
    try {
      await yieldToEvents(PAUSE_MS);
      const bytes = signal.aborted ? null : await make(signal, (share) => setWork({ share, cancel }));
      await yieldToEvents(PAUSE_MS);
      if (!bytes || signal.aborted) return;
      setWork((last) => ({ share: last?.share }));
      const delivery = await deliver(bytes, format, destination);
      // Android cannot tell whether a share went through.
      if (delivery !== 'share') dispatch(announce(`classroom.export.done.${delivery}`));
    } catch (error) {
      if (!signal.aborted) throw error;
    } finally {
      cancel();
    }
  }
  return { work, run };
}
