import type { Locale } from '@/domain/locale';
import type { Speech } from '@/services/speech';

interface FakeSpeech extends Speech {
  getUtterances: () => { text: string; locale: Locale }[];
  /** Returns the text of the last utterance, or null after `stop`. */
  getActiveText: () => string | null;
}

/** Records utterances. Each one stays active until it is replaced or stopped. */
export function createFakeSpeech(): FakeSpeech {
  const utterances: { text: string; locale: Locale }[] = [];
  let activeText: string | null = null;

  return {
    speak: (text, locale) => {
      utterances.push({ text, locale });
      activeText = text;
    },
    stop: () => {
      activeText = null;
    },
    getUtterances: () => [...utterances],
    getActiveText: () => activeText,
  };
}
