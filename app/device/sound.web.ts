import type { Cleanup, SoundName } from './types';

// Safari grants playback per element, so the elements that unlockAudio touches are reused.
const audioElements: Record<SoundName, HTMLAudioElement> = {
  upAlert: createAudioElement(new URL('../assets/sounds/up_alert.mp3', import.meta.url)),
  chime: createAudioElement(new URL('../assets/sounds/chime.mp3', import.meta.url)),
};

function createAudioElement(url: URL): HTMLAudioElement {
  const audio = new Audio();
  audio.preload = 'none';
  audio.src = url.href;
  return audio;
}

function startPlayback(soundName: SoundName, isLooping: boolean): Cleanup {
  const audio = audioElements[soundName];
  audio.loop = isLooping;
  audio.currentTime = 0;
  audio.play().catch(() => {
    // play() rejects before the first user gesture, and when pause() interrupts it.
  });
  return () => audio.pause();
}

/** Call synchronously from a press handler: loading during a user gesture permits later playback. */
export function unlockAudio(): void {
  for (const audio of Object.values(audioElements)) {
    if (audio.paused) {
      audio.preload = 'auto';
      audio.load();
    }
  }
}

// A rep who reloads the page, or whom a manager checks in, never presses Check in.
document.addEventListener('click', unlockAudio, { once: true, capture: true });

export function playSound(soundName: SoundName): void {
  startPlayback(soundName, false);
}

/** Ignores `durationMs`: a background tab runs timers, so the caller stops the loop on time. */
export const loopSound: (soundName: SoundName, durationMs: number) => Cleanup = (soundName) =>
  startPlayback(soundName, true);
