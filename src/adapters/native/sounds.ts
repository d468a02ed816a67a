import { type AudioPlayer, createAudioPlayer, setAudioModeAsync } from 'expo-audio';

import type { SoundName, SoundsAdapter } from '../types';

const SOUND_SOURCES: Record<SoundName, number> = {
  newOrder: require('@assets/sounds/new-order.wav'),
  arrival: require('@assets/sounds/arrival.wav'),
};

const players: Partial<Record<SoundName, AudioPlayer>> = {};

export const sounds: SoundsAdapter = {
  async playSound(name) {
    await setAudioModeAsync({ playsInSilentMode: true, interruptionMode: 'duckOthers' });
    const player = (players[name] ??= createAudioPlayer(SOUND_SOURCES[name]));
    // A player that has finished stays at the end of its source.
    await player.seekTo(0);
    player.play();
  },
};
