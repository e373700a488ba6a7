import {patchMethod} from './patch';

/** These include players that are not in the document. */
const started = new Set<HTMLMediaElement>();

export function watchSound() {
  patchMethod(HTMLMediaElement.prototype, 'play', (play, _args, player) => {
    started.add(player);
    player.addEventListener('pause', () => started.delete(player), {
      once: true,
    });
    return play();
  });
}

export function silence() {
  const inPage = document.querySelectorAll<HTMLMediaElement>('audio, video');
  for (const player of [...started, ...inPage]) {
    if (!player.muted) {
      player.pause();
    }
  }
}
