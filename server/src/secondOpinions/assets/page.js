const players = [];

/** Loads the audio before any tap, because Safari plays only when play() is called within one. */
async function preparePlayer(button) {
  const row = button.closest('li');
  const response = await fetch(button.dataset.audio).catch(() => null);
  if (!response?.ok) {
    row.querySelector('.detail').append(' · Audio not available yet. Reload later.');
    return;
  }

  const player = new Audio(URL.createObjectURL(await response.blob()));
  const progress = row.querySelector('progress');
  players.push(player);
  player.addEventListener('timeupdate', () => {
    progress.value = player.currentTime / player.duration || 0;
  });
  for (const eventName of ['play', 'pause']) {
    player.addEventListener(eventName, () => button.setAttribute('aria-pressed', !player.paused));
  }
  button.addEventListener('click', () => {
    const shouldPlay = player.paused;
    for (const otherPlayer of players) otherPlayer.pause();
    if (shouldPlay) player.play();
  });
  button.disabled = false;
}

document.querySelectorAll('button[data-audio]').forEach(preparePlayer);
