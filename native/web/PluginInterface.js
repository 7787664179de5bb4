import {useEffect, useRef} from 'react';
import {View} from 'react-native';
import {openInterface} from './PluginHost';

const MAX_SCALE = 2;
/** An interface that sizes itself to its parent gets at least this much room, scaled to fit. */
const FLUID_WIDTH = 640;
const FLUID_HEIGHT = 320;

/** Scales an interface to its box and centres it. Gives the function that stops. */
const keepFitted = (box, element) => {
  const holder = box.appendChild(document.createElement('div'));
  holder.style.cssText =
    'position:absolute;left:50%;top:50%;display:grid;width:max-content;color-scheme:light';
  holder.append(element);
  const observer = new ResizeObserver(() => {
    const scale = Math.min(
      box.clientWidth / holder.scrollWidth,
      box.clientHeight / holder.scrollHeight,
      MAX_SCALE,
    );
    holder.style.transform = `translate(-50%, -50%) scale(${scale})`;
  });
  if (element.style.width === '100%') {
    Object.assign(holder.style, {
      minWidth: `${FLUID_WIDTH}px`,
      minHeight: `${FLUID_HEIGHT}px`,
    });
  }
  [box, holder].forEach(part => observer.observe(part));
  return () => {
    observer.disconnect();
    holder.remove();
  };
};

/** Shows a loaded unit's own interface. */
const PluginInterface = ({unit, ...viewProps}) => {
  const box = useRef(null);
  useEffect(() => {
    const boxElement = box.current;
    const opened = openInterface(unit).then(({element, close}) => [
      close,
      element && keepFitted(boxElement, element),
    ]);
    return () => {
      opened.then(stops => stops.forEach(stop => stop?.()));
    };
  }, [unit]);
  return <View ref={box} {...viewProps} />;
};

export default PluginInterface;
