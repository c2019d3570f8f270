import { useEffect, useState } from 'react';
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

  return {
    uri: copy.path === path && copy.tries === tries ? copy.uri : undefined,
    retry: () => setTries(tries + 1),
  };
}

/** A stored picture, at the size for lists or in 'full'. */
export const usePicture = (path, size = 'small') =>
  useStoredFile(path && `${path}?size=${size}`, 'picture.jpg');

export function usePdf({ type, fileUrl }, title) {
  const file = useStoredFile(fileUrl, `${type}.pdf`);
  return { ...file, handOver: () => handOverPdf(file.uri, title) };
}
