import type { Tabs } from '@/utils/tabs';

const channel = new BroadcastChannel('business-phone-chat');

export const tabs: Tabs = {
  // Browsers offer locks only over HTTPS and on localhost. Without one, the server still stores a message once.
  exclusively: async (lock, work) => (window.isSecureContext ? navigator.locks.request(lock, work) : work()),
  announce: (topic, news) => channel.postMessage({ topic, news }),
  listen<News>(topic: string, listener: (news: News) => void) {
    const hear = ({ data }: MessageEvent<{ topic: string; news: News }>): void => {
      if (data.topic === topic) listener(data.news);
    };
    channel.addEventListener('message', hear);
    return () => channel.removeEventListener('message', hear);
  },
};
