import { isWatched } from '@/domain/recordings';
import { MINUTE } from '@/domain/time';
import { serverNow } from '@/lib/api/clock';
import { followPlayer } from './followPlayer';

const LOOK_EVERY_SECONDS = 0.5;
const SAVE_EVERY_SECONDS = 10;

/**
 * One sitting with a recording. Each signed URL gets a new player, and the
 * position, speed and playing state pass from one to the next.
 */
export class Viewing {
  #position;
  #saved;
  #resumedAt = 0;
  #speed = 1;
  #isPlaying = false;
  #hasJustRenewed = false;
  #on;

  /** `on` holds `save(position)`, `renew()`, `fail()` and `speed(rate)`. */
  constructor({ positionSec, durationSec }, on) {
    this.#position = isWatched({ positionSec, durationSec }) ? 0 : positionSec;
    this.#saved = this.#position;
    this.#on = on;
  }

  /** Follows `player` until the returned function is called. */
  attach(player, expiresAt) {
    let isReady = false;
    let isRenewing = false;

    const renew = () => {
      if (isRenewing) return;
      isRenewing = this.#hasJustRenewed = true;
      this.#on.renew();
    };

    const onStatus = ({ status }) => {
      // A browser forgets a position that is set before this.
      if (status === 'readyToPlay' && !isReady) {
        isReady = true;
        this.#resume(player);
      } else if (status === 'error') {
        if (isReady) this.#position = player.currentTime || this.#position;
        isReady = false;
        if (this.#hasJustRenewed && !isRenewing) this.#on.fail();
        else renew();
      }
    };

    const onTime = () => {
      if (!isReady) return;
      this.#note(player);
      // Some players stall on a refused request instead of reporting it.
      if (this.#isPlaying && serverNow() > Date.parse(expiresAt) - MINUTE)
        renew();
    };

    const subscriptions = [
      followPlayer(player, LOOK_EVERY_SECONDS, onTime),
      player.addListener('statusChange', onStatus),
      player.addListener('playbackRateChange', ({ playbackRate }) => {
        if (isReady && playbackRate > 0) this.setSpeed(player, playbackRate);
      }),
    ];
    onStatus(player);

    return () => subscriptions.forEach((subscription) => subscription.remove());
  }

  setSpeed(player, speed) {
    this.#speed = speed;
    if (player.playbackRate !== speed) {
      const wasPlaying = player.playing;
      player.playbackRate = speed;
      // On iOS a new rate also starts the video.
      if (!wasPlaying) player.pause();
    }
    this.#on.speed(speed);
  }

  /** Saves the position if it has moved by `seconds` since the last save. */
  async save(seconds = 1) {
    const position = Math.floor(this.#position);
    if (Math.abs(position - this.#saved) < seconds) return;
    this.#saved = position;
    await this.#on.save(position);
  }

  #resume(player) {
    if (this.#position > 0) player.currentTime = this.#position;
    this.setSpeed(player, this.#speed);
    if (this.#isPlaying) player.play();
    this.#resumedAt = this.#position;
  }

  #note(player) {
    this.#position = player.currentTime;
    this.#isPlaying = player.playing;
    // A file that breaks at one point must fail there, not renew for ever.
    if (Math.abs(this.#position - this.#resumedAt) > SAVE_EVERY_SECONDS)
      this.#hasJustRenewed = false;
    this.save(this.#isPlaying ? SAVE_EVERY_SECONDS : 1);
  }
}
