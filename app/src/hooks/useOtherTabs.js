import { useEffect } from 'react';
import { openQueue } from '../stores/queue';
import { queuePrefix } from '../stores/queueStorage';
import { reloadUserStore } from '../stores/userStore';

/** Follows what this user's other browser tabs store. */
export default function useOtherTabs(userId) {
  useEffect(() => {
    let reload;
    const onStorage = ({ key }) => {
      if (!key?.startsWith(queuePrefix(userId))) return reloadUserStore(key);
      // A batch of changes arrives as one event each.
      clearTimeout(reload);
      reload = setTimeout(() => openQueue(userId), 20);
    };
    window.addEventListener('storage', onStorage);
    return () => {
      clearTimeout(reload);
      window.removeEventListener('storage', onStorage);
    };
  }, [userId]);
}
