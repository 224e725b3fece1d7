import type { Calendar } from '@sitecairn/contracts';
import { v4 as uuid } from 'uuid';
import type { AccountParts } from './parts';

export interface Assistant {
  ask(question: string): Promise<string>;
  getCalendar(): Promise<Calendar>;
}

export function createAssistant(
  { api, clock, library, profile }: AccountParts,
  launched: Promise<void>,
): Assistant {
  /** Asking again after a lost reply keeps the id, so the question is not charged twice. */
  const unanswered = new Map<string, string>();

  return {
    async ask(text) {
      // Until then, the counts would say that nothing waits on this phone.
      await launched;
      const requestId = unanswered.get(text) ?? uuid();
      unanswered.set(text, requestId);
      const { held, queued } = library.summary.getState().byState;
      const { answer, user } = await api.askAssistant({
        requestId,
        text,
        utcOffsetMinutes: clock.utcOffsetMinutes(),
        onPhone: { held, queued },
      });
      unanswered.delete(text);
      await profile.accept(user);
      return answer;
    },
    getCalendar: api.getCalendar,
  };
}
