const LONGEST_PHRASE_MS = 12_000;

export function speak(text: string): Promise<void> {
  return new Promise(resolve => {
    const done = () => resolve();
    setTimeout(done, LONGEST_PHRASE_MS);
    speechSynthesis.speak(
      Object.assign(new SpeechSynthesisUtterance(text), {
        lang: 'en-AU',
        onend: done,
        onerror: done,
      }),
    );
  });
}

export function stopSpeaking(): void {
  speechSynthesis.cancel();
}
