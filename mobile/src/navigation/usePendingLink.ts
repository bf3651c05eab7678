import { useCallback, useEffect, useState } from 'react';
import { usePlatform } from '../hooks/usePlatform';

/** Returns the latest link that has not been opened yet, and a function that clears it. */
export function usePendingLink(): [string | null, () => void] {
  const { links } = usePlatform();
  const [link, setLink] = useState<string | null>(null);

  useEffect(() => {
    void links
      .getInitialLink()
      .then((initialLink) => setLink((newerLink) => newerLink ?? initialLink));
    return links.onLink(setLink);
  }, [links]);

  return [link, useCallback(() => setLink(null), [])];
}
