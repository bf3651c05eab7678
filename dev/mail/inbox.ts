export interface InboxMessage {
  id: number;
  to: string;
  subject: string;
  /** The sign-in code in the subject, if it has one. */
  code: string | null;
}

export type Inbox = ReturnType<typeof createInbox>;

export function createInbox(onMessage?: (message: InboxMessage) => void) {
  const messages: InboxMessage[] = [];

  return {
    addMessage(to: string, subject: string) {
      const code = subject.match(/\b\d{6}\b/)?.[0] ?? null;
      const message = { id: messages.length + 1, to, subject, code };
      messages.unshift(message);
      onMessage?.(message);
    },
    /** Newest first. */
    listMessages: (to?: string) => messages.filter((message) => !to || message.to === to),
  };
}
