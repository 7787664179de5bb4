#pragma once

#include "devices/parts/VecMath.h"

namespace kb::devices {

// Four two-pole state-variable filters with trapezoidal integrators, one in each lane.
struct Svf {
  // The filter stays stable while these move in a straight line from one tuning to any other.
  struct Tuning {
    Vec4 keep, cross, feed;

    // `warp` is tan(π × cutoff ÷ rate), and `damping` is 1 ÷ Q.
    static Tuning of(Vec4 warp, Vec4 damping) noexcept {
      const Vec4 scale = 2.0f / (1.0f + warp * (warp + damping));
      return {scale - 1.0f, scale * warp, scale * warp * warp};
    }

    Tuning stepToward(const Tuning& goal, int steps) const noexcept {
      const float share = 1.0f / static_cast<float>(steps);
      return {(goal.keep - keep) * share, (goal.cross - cross) * share, (goal.feed - feed) * share};
    }

    void operator+=(const Tuning& step) noexcept {
      keep += step.keep;
      cross += step.cross;
      feed += step.feed;
    }
  };

  // Both are twice their true size, which callers fold into a gain of their own.
  struct Doubled {
    Vec4 band, low;
  };

  // Arranged so that each frame waits on only three operations of the frame before.
  Doubled run(Vec4 input, const Tuning& tuning) noexcept {
    const Svf before = *this;
    const Vec4 rest = input - low;
    low = (low + tuning.cross * band) + tuning.feed * rest;
    band = tuning.keep * band + tuning.cross * rest;
    return {before.band + band, before.low + low};
  }

  void flush() noexcept { *this = {flushed(band), flushed(low)}; }

  Vec4 band{}, low{};
};

}  // namespace kb::devices
