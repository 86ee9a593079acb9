import Tts from 'react-native-tts';

// If the engine never reports the end of a phrase, the queue must still move.
const LONGEST_PHRASE_MS = 12_000;

let ready: Promise<unknown> | undefined;

async function prepare(): Promise<void> {
  await Tts.getInitStatus();
  // A phone with no Australian voice keeps its own.
  await Promise.allSettled([
    Tts.setDefaultLanguage('en-AU'),
    Tts.setDucking(true),
    Tts.setIgnoreSilentSwitch('ignore'),
  ]);
}

/** Resolves when the phrase has been said or stopped. */
export async function speak(text: string): Promise<void> {
  await (ready ??= prepare());
  const utteranceId = await Tts.speak(text);
  await new Promise<void>(resolve => {
    const finish = () => {
      clearTimeout(timer);
      listeners.forEach(listener => listener.remove());
      resolve();
    };
    const timer = setTimeout(finish, LONGEST_PHRASE_MS);
    const listeners = ['tts-finish', 'tts-cancel'].map(name =>
      Tts.addListener(
        name,
        (event: { utteranceId: string | number }) =>
          String(event.utteranceId) === String(utteranceId) && finish(),
      ),
    );
  });
}

export function stopSpeaking(): void {
  void Tts.stop(false);
}
