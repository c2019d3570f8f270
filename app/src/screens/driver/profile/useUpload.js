import { useEffect, useRef, useState } from 'react';
import { chooseFiles } from '../../../services/uploads';
import { useUploadMutation } from './onboardingApi';

/**
 * Picks files and sends them in turn as a 'photo', 'document' or 'vehiclePhoto'. `files` are those
 * not yet sent, so `send()` after a failure retries only them. `progress` runs from 0 to 1 while
 * sending. Unmounting cancels.
 */
export function useUpload({ kind, fields = {}, limit = 1, onDone }) {
  const [upload] = useUploadMutation();
  const [state, setState] = useState({ files: [] });
  const transfer = useRef(null);
  useEffect(() => () => transfer.current?.abort(), []);

  /** Resolves to the files that were picked. */
  async function choose(source) {
    const { signal } = (transfer.current = new AbortController());
    setState({ files: state.files, choosing: source });
    const { files = [], error } = await chooseFiles(source, limit);
    setState({ files: files.length || error ? files : state.files, error });
    return signal.aborted ? [] : files;
  }

  async function send(files = state.files) {
    const { signal } = (transfer.current = new AbortController());
    for (const [index, { file }] of files.entries()) {
      const onProgress = (part) => setState({ files, progress: (index + part) / files.length });
      onProgress(0);
      const { error } = await upload({ kind, fields, file, signal, onProgress });
      if (signal.aborted) return;
      if (error) {
        // The same bytes would be refused again.
        const refused = error.status === 413 || error.status === 415;
        setState({ files: files.slice(refused ? index + 1 : index), error });
        return;
      }
    }
    onDone();
  }

  const clear = () => setState({ files: [] });
  return { ...state, sending: state.progress !== undefined, choose, send, clear };
}
