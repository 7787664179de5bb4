/** Events of a sheet that a child has opened come by too. */
const isOwn = ({currentTarget, target}) => currentTarget.contains(target);

export const touchKeeping = {
  // A drag may move or remove the element that it began on, and must go on without it.
  onPointerDown: event =>
    isOwn(event) && event.currentTarget.setPointerCapture(event.pointerId),
  // The gesture library would make a tap of this key, on top of the click that it gives.
  onKeyDownCapture: event =>
    isOwn(event) && event.key === 'Enter' && event.stopPropagation(),
  // The click that follows a touch would land on whatever the tap had just opened.
  onTouchEnd: event =>
    isOwn(event) && event.cancelable && event.preventDefault(),
};
