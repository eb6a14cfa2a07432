/** Lets the page be frozen as Android's web view freezes one that is hidden and makes no sound of its own. */
function plantFreezing() {
  const held = new Map();
  let isFrozen = false;
  for (const name of ['setTimeout', 'setInterval']) {
    const real = window[name];
    window[name] = (work, ...rest) => {
      const id = real((...given) => (isFrozen ? held.set(id, () => work(...given)) : work(...given)), ...rest);
      return id;
    };
  }
  for (const name of ['clearTimeout', 'clearInterval']) {
    const real = window[name];
    window[name] = (id) => {
      held.delete(id);
      real(id);
    };
  }
  // Replies from the network, and so from the phone's files, wait too.
  const { fetch } = window;
  window.fetch = async (...given) => {
    if (isFrozen) await new Promise((resolve) => held.set({}, resolve));
    return fetch(...given);
  };
  window.setFrozen = (wanted) => {
    isFrozen = wanted;
    if (wanted) return;
    for (const [id, work] of held) {
      held.delete(id);
      work();
    }
  };
}

/** Calls from the native side still reach a frozen page. */
export async function fakeLock(page, state, platform) {
  await page.addInitScript(plantFreezing);
  return {
    async setLocked(isLocked) {
      state.isLocked = isLocked;
      await page.evaluate(
        ([hidden, freezes]) => {
          Object.defineProperty(document, 'hidden', { value: hidden, configurable: true });
          document.dispatchEvent(new Event('visibilitychange'));
          window.setFrozen(hidden && freezes);
        },
        [isLocked, platform === 'android'],
      );
    },
  };
}
