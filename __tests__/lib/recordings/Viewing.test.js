import { EventEmitter } from 'node:events';
import { Viewing } from '@/lib/recordings/Viewing';

const LATER = '2100-01-01T00:00:00Z';

function attachPlayer(viewing, expiresAt = LATER) {
  const events = new EventEmitter();
  const player = {
    status: 'loading',
    currentTime: 0,
    playbackRate: 1,
    playing: false,
    play: () => (player.playing = true),
    pause: () => (player.playing = false),
    addListener(name, listener) {
      events.on(name, listener);
      return { remove: () => events.off(name, listener) };
    },
    emit: (name) => events.emit(name),
    report: (status) => events.emit('statusChange', { status }),
  };
  player.detach = viewing.attach(player, expiresAt);
  return player;
}

function watch(positionSec) {
  const on = {
    save: jest.fn(),
    renew: jest.fn(),
    fail: jest.fn(),
    speed: jest.fn(),
  };
  return { on, viewing: new Viewing({ positionSec, durationSec: 600 }, on) };
}

function playTo(player, currentTime) {
  Object.assign(player, { playing: true, currentTime });
  player.emit('timeUpdate');
}

test('seeks once, and saves nothing before the video is ready', () => {
  const { viewing, on } = watch(300);
  const player = attachPlayer(viewing);
  player.emit('timeUpdate');
  expect(on.save).not.toHaveBeenCalled();

  player.report('readyToPlay');
  expect(player.currentTime).toBe(300);
  playTo(player, 305);
  player.report('readyToPlay');
  expect(player.currentTime).toBe(305);
});

test('a finished recording starts again', () => {
  const player = attachPlayer(watch(598).viewing);
  player.report('readyToPlay');
  expect(player.currentTime).toBe(0);
});

test('saves every ten seconds, and on a pause', () => {
  const { viewing, on } = watch(0);
  const player = attachPlayer(viewing);
  player.report('readyToPlay');
  [4, 9, 10.5, 13].forEach((time) => playTo(player, time));
  player.playing = false;
  player.emit('playingChange');
  player.emit('timeUpdate');
  expect(on.save.mock.calls).toEqual([[10], [13]]);
});

test('a refused URL is renewed, and the next player goes on alike', () => {
  const { viewing, on } = watch(0);
  const first = attachPlayer(viewing);
  first.report('readyToPlay');
  viewing.setSpeed(first, 1.5);
  playTo(first, 42);
  first.report('error');
  expect(on.renew).toHaveBeenCalledTimes(1);

  first.detach();
  const second = attachPlayer(viewing);
  second.report('readyToPlay');
  expect(second).toMatchObject({
    currentTime: 42,
    playbackRate: 1.5,
    playing: true,
  });
});

test('a video that breaks again on a fresh URL fails instead of looping', () => {
  const { viewing, on } = watch(0);
  attachPlayer(viewing).report('error');
  attachPlayer(viewing).report('error');
  expect(on.renew).toHaveBeenCalledTimes(1);
  expect(on.fail).toHaveBeenCalledTimes(1);
});

test('a URL that expired during a pause is renewed on play', () => {
  const { viewing, on } = watch(0);
  const player = attachPlayer(viewing, '2000-01-01T00:00:00Z');
  player.report('readyToPlay');
  player.emit('timeUpdate');
  expect(on.renew).not.toHaveBeenCalled();
  player.play();
  player.emit('playingChange');
  expect(on.renew).toHaveBeenCalledTimes(1);
});
