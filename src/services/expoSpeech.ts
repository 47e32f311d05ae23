import * as ExpoSpeech from 'expo-speech';
import { Platform } from 'react-native';

import type { Locale } from '@/domain/locale';

import type { Speech } from './speech';

const VOICE_LANGUAGE_TAGS: Record<Locale, string> = { en: 'en-US', zh: 'zh-CN', ja: 'ja-JP' };

interface Utterance {
  text: string;
  locale: Locale;
}

function getVoiceLanguage(locale: Locale): string {
  // Android passes the value to Locale(language), which does not parse a region subtag.
  return Platform.OS === 'android' ? locale : VOICE_LANGUAGE_TAGS[locale];
}

export function createExpoSpeech(): Speech {
  let latestUtterance: Utterance | null = null;

  function startUtterance(utterance: Utterance): void {
    ExpoSpeech.speak(utterance.text, {
      language: getVoiceLanguage(utterance.locale),
      // iOS then uses a separate audio session, which ducks the user's music and resumes it.
      useApplicationAudioSession: false,
      onStart: () => {
        // Android buffers utterances while its engine initializes, and stop() does not clear them.
        if (utterance !== latestUtterance) {
          void replaceUtterance(latestUtterance && { ...latestUtterance });
        }
      },
    });
  }

  async function replaceUtterance(utterance: Utterance | null): Promise<void> {
    latestUtterance = utterance;
    try {
      await ExpoSpeech.stop();
      if (utterance && utterance === latestUtterance) startUtterance(utterance);
    } catch {
      // Every cue is also on screen, so a failed engine needs no error message.
    }
  }

  return {
    speak: (text, locale) => void replaceUtterance({ text, locale }),
    stop: () => void replaceUtterance(null),
  };
}
