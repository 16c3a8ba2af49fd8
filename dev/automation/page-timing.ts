const LONG_TIMEOUT_MS = 1000;
const QUIET_FRAME_COUNT = 4;
const MAX_FRAME_COUNT = 90;

/**
 * Returns a function that holds or releases the page's timeouts of 1 s or more, so that a toast
 * stays visible for as long as a screenshot takes.
 */
export function installTimeoutHold(): (isHeld: boolean) => void {
  const setNativeTimeout = window.setTimeout.bind(window);
  let heldCallbacks: (() => void)[] | null = null;

  function setHoldableTimeout(callback: () => void, delayMs = 0): number {
    return setNativeTimeout(() => {
      if (heldCallbacks && delayMs >= LONG_TIMEOUT_MS) heldCallbacks.push(callback);
      else callback();
    }, delayMs);
  }
  Object.assign(window, { setTimeout: setHoldableTimeout });

  return (isHeld) => {
    for (const callback of heldCallbacks ?? []) callback();
    heldCallbacks = isHeld ? [] : null;
  };
}

/**
 * Resolves when the DOM has not changed for a few frames in which `isBusy` was false. It gives up
 * on an animation that never ends.
 */
export async function waitForQuietFrames(isBusy: () => boolean): Promise<void> {
  let quietFrameCount = 0;
  const observer = new MutationObserver(() => {
    quietFrameCount = 0;
  });
  observer.observe(document.body, {
    subtree: true,
    childList: true,
    characterData: true,
    attributes: true,
  });

  await document.fonts.ready;
  let idleFrameCount = 0;
  while (quietFrameCount < QUIET_FRAME_COUNT && idleFrameCount < MAX_FRAME_COUNT) {
    await new Promise(requestAnimationFrame);
    if (isBusy()) {
      quietFrameCount = 0;
    } else {
      quietFrameCount += 1;
      idleFrameCount += 1;
    }
  }
  observer.disconnect();
}
