#pragma once

#include <algorithm>
#include <span>

#include "sequencer/time/Ticks.h"

namespace kb::sequencing {

// The two points of a line that a tick lies between. Outside the line, both are its nearest end.
template <class Point>
struct Between {
  Between(std::span<const Point> points, Tick tick) noexcept {
    const auto next = std::ranges::upper_bound(points, tick, {}, &Point::tick);
    before = next == points.begin() ? *next : *(next - 1);
    after = next == points.end() ? before : *next;
    if (next != points.end()) nextPointTick = next->tick;
    if (after.tick > before.tick)
      share = static_cast<float>(tick - before.tick) / (after.tick - before.tick);
  }

  float blend(float from, float to) const noexcept { return from + (to - from) * share; }

  Point before, after;
  float share = 0;
  Tick nextPointTick = kNever;
};

}  // namespace kb::sequencing
