/** The props that tell a screen reader whether a button that stays down is down. */
export const pressedState = isDown => ({'aria-selected': isDown});
