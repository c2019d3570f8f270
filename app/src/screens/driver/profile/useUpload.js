import { useEffect, useRef, useState } from 'react';
import { chooseFiles } from '../../../services/uploads';
import { useUploadMutation } from './profileApi';

/** The same bytes would be refused again. */
const isFinal = ({ status }) => status === 413 || status === 415;

/** Picks files and sends them in turn. `progress` runs from 0 to 1. Unmounting cancels. */
export function useUpload() {
  const [upload] = useUploadMutation();
  const [state, setState] = useState({});
  const transfer = useRef(null);
  const cancel = () => transfer.current?.abort();
  useEffect(() => cancel, []);

  /** Resolves to the files that were picked. */
  async function choose(source, limit) {
    const { signal } = (transfer.current = new AbortController());
    setState({ choosing: source });
    const { files = [], error } = await chooseFiles(source, limit);
    setState({ error });
    return signal.aborted ? [] : files;
  }

  /**
   * `callFor(file, the reply to the file before)` gives `{url, fields}`. Resolves to null when all
   * have gone, or else to `{index, refused}` for the one that failed or was cancelled.
   */
  async function send(files, callFor) {
    const { signal } = (transfer.current = new AbortController());
    let reply;
    for (const [index, picked] of files.entries()) {
      const onProgress = (part) => setState({ progress: (index + part) / files.length });
      onProgress(0);
      const call = { ...callFor(picked, reply), file: picked.file, signal, onProgress };
      const { data, error } = await upload(call);
      if (error) {
        setState(signal.aborted ? {} : { error });
        return { index, refused: isFinal(error) };
      }
      reply = data;
    }
    return null;
  }

  return { ...state, sending: state.progress !== undefined, choose, send, cancel };
}
