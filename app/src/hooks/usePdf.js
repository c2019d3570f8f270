import { useEffect, useState } from 'react';
import { useSelector } from 'react-redux';
import { downloadPdf, handOverPdf } from '../services/documents';
import { selectToken } from '../store/session';

/** A local copy of a stored PDF. `uri` is undefined while it loads, and null when that failed. */
export function usePdf({ id, type, fileUrl }, title) {
  const token = useSelector(selectToken);
  const [uri, setUri] = useState();
  const loading = uri === undefined;

  useEffect(() => {
    if (loading) downloadPdf({ id, type, fileUrl }, token).then(setUri);
  }, [id, type, fileUrl, token, loading]);

  return { uri, retry: () => setUri(undefined), handOver: () => handOverPdf(uri, title) };
}
