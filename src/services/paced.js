/* global performance */
import {stopIfCancelled} from './tasks';

const TURN_MS = 30;

/** Runs work that is written in steps (see utils/inSteps), and lets the screen draw between them. */
export const paced = async (steps, signal) => {
  let turnEndMs = performance.now() + TURN_MS;
  let step = steps.next();
  while (!step.done) {
    if (performance.now() > turnEndMs) {
      await new Promise(resolve => setTimeout(resolve, 0));
      stopIfCancelled(signal);
      turnEndMs = performance.now() + TURN_MS;
    }
    step = steps.next();
  }
  return step.value;
};
