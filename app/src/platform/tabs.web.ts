import type { OtherTabs } from './tabs.types';

const channel = new BroadcastChannel('quotation');

export const otherTabs: OtherTabs | null = {
  exclusive: async (name, work) => await navigator.locks.request(name, work),
  announce: (topic) => channel.postMessage(topic),
  listen(topic, listener) {
    const hear = ({ data }: MessageEvent): void => {
      if (data === topic) listener();
    };
    channel.addEventListener('message', hear);
    return () => channel.removeEventListener('message', hear);
  },
};
