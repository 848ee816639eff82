// The rider's actions, performed on the browser's document by the steps of a preview state.

const TIMEOUT_MS = 20000;
const POLL_INTERVAL_MS = 50;
const CONTROL_SELECTOR = 'button, input, [role=tab], [role=radio], [role=checkbox], [role=link]';

function wait(durationMs) {
  return new Promise((resolve) => setTimeout(resolve, durationMs));
}

/** Resolves to the first truthy result of `getValue`. */
export async function waitUntil(getValue, description) {
  const deadlineMs = Date.now() + TIMEOUT_MS;
  while (Date.now() < deadlineMs) {
    const value = getValue();
    if (value) return value;
    await wait(POLL_INTERVAL_MS);
  }
  throw new Error(`Timed out after ${TIMEOUT_MS} ms waiting for ${description}.`);
}

function findElement(selector, text) {
  const isMatch = (element) =>
    element.checkVisibility() &&
    !element.closest('[aria-hidden=true], nav') &&
    (element.ariaLabel ?? element.textContent).includes(text);
  return waitUntil(() => [...document.querySelectorAll(selector)].find(isMatch), `"${text}"`);
}

export async function press(name) {
  (await findElement(CONTROL_SELECTOR, name)).click();
}

export async function typeText(name, text) {
  const input = await findElement('input', name);
  // React ignores a plain assignment to `value`.
  Reflect.set(HTMLInputElement.prototype, 'value', text, input);
  input.dispatchEvent(new Event('input', { bubbles: true }));
}

export async function scrollToHeading(text, block = 'center') {
  (await findElement('[role=heading]', text)).scrollIntoView({ block });
}

/** Drags a control to the left by `distance` pixels, and holds it there unless `shouldRelease`. */
export async function swipeLeft(name, { distance, shouldRelease }) {
  const element = await findElement(CONTROL_SELECTOR, name);
  const { right, top } = element.getBoundingClientRect();
  const dispatchPointer = (type, offset, buttons = 1) =>
    element.dispatchEvent(
      new PointerEvent(type, {
        bubbles: true,
        pointerId: 1,
        pointerType: 'mouse',
        buttons,
        clientX: right - 20 - offset,
        clientY: top + 40,
      }),
    );

  dispatchPointer('pointerdown', 0);
  for (let offset = 10; offset <= distance; offset += 10) {
    await wait(10);
    dispatchPointer('pointermove', offset);
  }
  if (shouldRelease) dispatchPointer('pointerup', distance, 0);
}
