import { Platform } from 'react-native';
import Sound from 'react-native-sound';

import type { Cleanup, SoundName } from './types';

const FILE_NAMES: Record<SoundName, string> = { upAlert: 'up_alert.mp3', chime: 'chime.mp3' };
const SOUND_DIRECTORY = Platform.OS === 'android' ? 'asset:/sounds' : `${Sound.MAIN_BUNDLE}/sounds`;

function setAudioCategory(soundName: SoundName): void {
  if (Platform.OS === 'android') {
    // The alarm stream stays audible when the media and ring volumes are muted.
    Sound.setCategory(soundName === 'upAlert' ? 'Alarm' : 'Playback', true);
  } else {
    // Playback ignores the silent switch. mixWithOthers must stay false: the library adds the
    // AllowBluetooth option to it, which iOS accepts only for recording categories.
    Sound.setCategory('Playback', false);
  }
}

// Each playback has its own player and releases it: on iOS the library restarts its last
// player, even a stopped one, when an interruption such as a phone call ends.
function startPlayback(soundName: SoundName, durationMs: number): Cleanup {
  const endsAt = Date.now() + durationMs;
  let isStopped = false;
  setAudioCategory(soundName);
  const player = new Sound(FILE_NAMES[soundName], SOUND_DIRECTORY, (error: unknown) => {
    if (error) {
      console.warn(`Failed to load sound ${soundName}`, error);
    } else if (isStopped) {
      player.release();
    } else {
      player.play(handleCompletion);
    }
  });

  function handleCompletion(isSuccess: boolean): void {
    if (isSuccess && !isStopped && Date.now() < endsAt) {
      player.play(handleCompletion);
    } else {
      player.release();
    }
  }

  return () => {
    isStopped = true;
    player.release();
  };
}

export function unlockAudio(): void {
  // Only browsers require a user gesture before playback.
}

export function playSound(soundName: SoundName): void {
  startPlayback(soundName, 0);
}

/** Ends by itself after `durationMs`: Android pauses timers in the background, so the caller may never stop it. */
export function loopSound(soundName: SoundName, durationMs: number): Cleanup {
  return startPlayback(soundName, durationMs);
}
