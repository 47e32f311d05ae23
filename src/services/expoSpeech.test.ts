import * as ExpoSpeech from 'expo-speech';
import { setImmediate as flushPromises } from 'node:timers/promises';
import { Platform } from 'react-native';

import { createExpoSpeech } from './expoSpeech';

jest.mock('expo-speech', () => ({ speak: jest.fn(), stop: jest.fn() }));

const engine = jest.mocked(ExpoSpeech);
/** Like the native engines, the mock queues each text until stop() is called. */
let queuedTexts: string[];

beforeEach(() => {
  queuedTexts = [];
  engine.speak.mockReset().mockImplementation((text) => queuedTexts.push(text));
  engine.stop.mockReset().mockImplementation(() => {
    queuedTexts = [];
    return Promise.resolve();
  });
});

async function speakTexts(...texts: string[]) {
  const speech = createExpoSpeech();
  for (const text of texts) {
    speech.speak(text, 'en');
    await flushPromises();
  }
  return speech;
}

it("passes the platform's language code and a separate audio session", async () => {
  createExpoSpeech().speak('按压', 'zh');
  await flushPromises();

  expect(engine.speak.mock.lastCall?.[1]).toMatchObject({
    language: Platform.OS === 'android' ? 'zh' : 'zh-CN',
    useApplicationAudioSession: false,
  });
});

it('replaces the current utterance', async () => {
  await speakTexts('Press', 'Release');

  expect(queuedTexts).toEqual(['Release']);
});

it('drops an utterance that is stopped before it reaches the engine', async () => {
  const speech = createExpoSpeech();

  speech.speak('Press', 'en');
  speech.stop();
  await flushPromises();

  expect(engine.speak).not.toHaveBeenCalled();
});

it('interrupts a stale utterance that the engine buffered during initialization', async () => {
  engine.stop.mockResolvedValueOnce().mockResolvedValueOnce();
  await speakTexts('Press', 'Release');

  const startStaleUtterance = engine.speak.mock.calls[0]?.[1]?.onStart as () => void;
  startStaleUtterance();
  await flushPromises();

  expect(queuedTexts).toEqual(['Release']);
});

it.each(['speak', 'stop'] as const)('recovers after the engine throws in %s', async (method) => {
  engine[method].mockImplementationOnce(() => {
    throw new Error('No text-to-speech engine');
  });

  await speakTexts('Press', 'Release');

  expect(queuedTexts).toEqual(['Release']);
});
