import { useEffect, useState } from 'react';
import { useSelector } from 'react-redux';
import { pictureSource } from '../services/pictures';
import { selectOnline } from '../store/device';
import { selectToken } from '../store/session';

/** The `Image` source of a stored picture; null without a path and until it is ready. */
export function usePicture(path, size = 'small') {
  const token = useSelector(selectToken);
  const online = useSelector(selectOnline);
  const [loaded, setLoaded] = useState(null);
  const url = path && `${path}?size=${size}`;

  useEffect(() => {
    if (!url || !token) return undefined;
    let wanted = true;
    pictureSource(url, token).then((source) => wanted && setLoaded({ url, source }));
    return () => {
      wanted = false;
    };
  }, [url, token, online]);

  return loaded && loaded.url === url ? loaded.source : null;
}
