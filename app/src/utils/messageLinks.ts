interface LinkedMessage {
  conversationId: string;
  id: string;
}

const messagePath = /^\/app\/messages\/([\da-f-]{36})\?message=([\da-f-]{36})$/;

export function writeMessageLink(serverUrl: string, { conversationId, id }: LinkedMessage): string {
  return `${serverUrl}/app/messages/${conversationId}?message=${id}`;
}

/** The message that an address leads to, if it is one on this server. */
export function readMessageLink(serverUrl: string, url: string): LinkedMessage | undefined {
  const [, conversationId, id] = (url.startsWith(serverUrl) && messagePath.exec(url.slice(serverUrl.length))) || [];
  return conversationId && id ? { conversationId, id } : undefined;
}

const bare = (address: string): string => address.replace(/^(?:https?:\/\/|mailto:|tel:)/i, '').replace(/\/$/, '');

/** Whether a link's text says something other than where it leads. */
export const hidesAddress = (text: string, url: string): boolean => text !== '' && bare(text) !== bare(url);
