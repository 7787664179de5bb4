import {createViewport} from './createViewport';

const openViewport = () => {
  const viewport = createViewport({
    pxPerTick: 0.1,
    lengthTicks: 100000,
    heightPx: 2000,
    minPxPerTick: 0.01,
    maxPxPerTick: 1,
  });
  viewport.moveTo({width: 400, height: 600});
  return viewport;
};

it('keeps within its content', () => {
  const viewport = openViewport();
  viewport.scrollBy(1e6, -50);
  expect(viewport.getView()).toMatchObject({x: 9600, y: 0});
});

it('keeps the tick under a pinch in place, up to the limit of its zoom', () => {
  const viewport = openViewport();
  viewport.scrollBy(1000, 0);
  viewport.zoomBy(50, 100);
  expect(viewport.pointAt({x: 100, y: 0})).toMatchObject({
    tick: 11000,
    pxPerTick: 1,
  });
});

it('draws all that is in view, yet asks for few drawings', () => {
  const viewport = openViewport();
  const spans = new Set();
  for (let frame = 0; frame < 200; frame++) {
    viewport.scrollBy(5, 0);
    const span = viewport.getDrawnSpan();
    spans.add(span);
    expect(span.fromTick).toBeLessThanOrEqual(viewport.pointAt({x: 0}).tick);
    expect(span.toTick).toBeGreaterThanOrEqual(viewport.pointAt({x: 400}).tick);
  }
  expect(spans.size).toBeLessThanOrEqual(6);
});

it('stretches its drawing under the fingers, and draws again once they lift', () => {
  const viewport = openViewport();
  viewport.setHeld(true);
  viewport.zoomBy(1.25);
  expect(viewport.getDrawnSpan().pxPerTick).toBe(0.1);
  viewport.setHeld(false);
  expect(viewport.getDrawnSpan().pxPerTick).toBe(0.125);
});

it('turns no page under a finger', () => {
  const viewport = openViewport();
  viewport.setHeld(true);
  viewport.revealTick(50000);
  expect(viewport.getView().x).toBe(0);
  viewport.setHeld(false);
  viewport.revealTick(50000);
  expect(viewport.getView().x).toBe(4980);
});
