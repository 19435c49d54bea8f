import type { Desktop, InputEvent } from './desktop';

/** Forwards one viewer's input to `desktop`, and tracks what that viewer holds down. */
export function createInputTracker(desktop: Desktop) {
  const heldInputs = new Map<'pointer' | number, InputEvent>();

  function forwardInput(event: InputEvent): void {
    const inputId = event.type === 'key' ? event.keysym : event.type;
    // A release from a viewer that holds nothing must not end another viewer's press.
    if (!event.pressed && !heldInputs.has(inputId)) return;

    if (event.pressed) heldInputs.set(inputId, event);
    else heldInputs.delete(inputId);
    desktop.handleInput(event);
  }

  function releaseAll(): void {
    for (const event of heldInputs.values()) forwardInput({ ...event, pressed: false });
  }

  return { forwardInput, releaseAll };
}
