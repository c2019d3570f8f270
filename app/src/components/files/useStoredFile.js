import { useCallback, useEffect, useState } from 'react';
import { useSelector } from 'react-redux';
import { handOverPdf } from '../../services/downloads';
import { localCopy } from '../../services/storedFiles';
import { selectOnline } from '../../store/device';
import { selectToken } from '../../store/session';

/** `uri` is undefined while the file loads, and null when that failed. */
function useStoredFile(path, name) {
  const token = useSelector(selectToken);
  const online = useSelector(selectOnline);
  const [copy, setCopy] = useState({});
  const [tries, setTries] = useState(0);

  useEffect(() => {
    if (!path || !token) return undefined;
    let wanted = true;
    localCopy(path, name, token).then((uri) => wanted && setCopy({ path, tries, uri }));
    return () => {
      wanted = false;
    };
  }, [path, name, token, online, tries]);

  const retry = useCallback(() => setTries((count) => count + 1), []);
  return {
    uri: copy.path === path && copy.tries === tries ? copy.uri : undefined,
    tries,
    retry,
  };
}

/** A stored picture, at the size for lists or in 'full'. */
export const usePicture = (path, size = 'small') =>
  useStoredFile(path && `${path}?size=${size}`, 'picture.jpg');

const RETRY_AFTER = [2000, 10_000, 60_000];

/** The address of a picture that has no room for a button, and so tries again by itself. */
export function useSelfRetryingPicture(path, size) {
  const { uri, tries, retry } = usePicture(path, size);
  useEffect(() => {
    if (uri !== null || tries >= RETRY_AFTER.length) return undefined;
    const timer = setTimeout(retry, RETRY_AFTER[tries]);
    return () => clearTimeout(timer);
  }, [uri, tries, retry]);
  return uri;
}

export function usePdf({ type, fileUrl }, title) {
  const file = useStoredFile(fileUrl, `${type}.pdf`);
  return { ...file, handOver: () => handOverPdf(file.uri, title) };
}
