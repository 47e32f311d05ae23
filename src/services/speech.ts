import type { Locale } from '@/domain/locale';

/** Text to speech. Neither method throws or waits for the engine. */
export interface Speech {
  /** Interrupts the current utterance; nothing is queued. */
  speak: (text: string, locale: Locale) => void;
  stop: () => void;
}
