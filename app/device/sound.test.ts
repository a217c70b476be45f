import { Platform } from 'react-native';
import Sound from 'react-native-sound';

import { loopSound, playSound } from './sound';

const SoundMock = Sound as unknown as jest.Mock;

const getPlayer = () => SoundMock.mock.results[0]?.value;
const finishLoading = (error: object | null = null) => SoundMock.mock.calls[0][2](error);
const finishPlayback = () => getPlayer().play.mock.calls[0][0](true);

test('loads the file from the packaged sounds directory', () => {
  playSound('chime');

  const expectedDirectory = Platform.OS === 'android' ? 'asset:/sounds' : '/bundle/sounds';
  expect(Sound).toHaveBeenCalledWith('chime.mp3', expectedDirectory, expect.any(Function));
});

test('the up alert uses a category that silent mode does not mute', () => {
  loopSound('upAlert', 60_000);

  const expectedArguments = Platform.OS === 'android' ? ['Alarm', true] : ['Playback', false];
  expect(Sound.setCategory).toHaveBeenCalledWith(...expectedArguments);
});

test('loopSound repeats within its duration', () => {
  loopSound('upAlert', 60_000);
  finishLoading();

  finishPlayback();

  expect(getPlayer().play).toHaveBeenCalledTimes(2);
});

test('loopSound ends after its duration without a timer', () => {
  loopSound('upAlert', 60_000);
  finishLoading();
  jest.setSystemTime(Date.now() + 60_000);

  finishPlayback();

  expect(getPlayer().play).toHaveBeenCalledTimes(1);
  expect(getPlayer().release).toHaveBeenCalledTimes(1);
});

test('stopping a loop releases its player', () => {
  const stopSound = loopSound('upAlert', 60_000);
  finishLoading();

  stopSound();

  expect(getPlayer().release).toHaveBeenCalledTimes(1);
});

test('a loop stopped while loading never plays', () => {
  const stopSound = loopSound('upAlert', 60_000);

  stopSound();
  finishLoading();

  expect(getPlayer().play).not.toHaveBeenCalled();
});

test('playSound releases its player when playback ends', () => {
  playSound('chime');
  finishLoading();

  finishPlayback();

  expect(getPlayer().release).toHaveBeenCalledTimes(1);
});

test('a load error is logged and not thrown', () => {
  const warnSpy = jest.spyOn(console, 'warn').mockImplementation();
  playSound('chime');

  finishLoading({ message: 'resource not found' });

  expect(warnSpy).toHaveBeenCalledWith('Failed to load sound chime', { message: 'resource not found' });
});
