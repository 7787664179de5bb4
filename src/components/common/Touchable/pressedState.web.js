export const pressedState = isDown => ({'aria-pressed': isDown});
