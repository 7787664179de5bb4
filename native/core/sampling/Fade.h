#pragma once

#include <cmath>
#include <utility>

#include "base/Signal.h"
#include "loader/Interpolation.h"

namespace kb::sampling {

// A gain that runs in a straight line and is held between 0 and 1. Frames count from the start of
// the current block.
class Fade {
 public:
  Fade() = default;

  static Fade in(double startFrame, double frames) noexcept {
    return {(1 - startFrame) / frames, 1 / frames};
  }
  static Fade out(double startFrame, double frames) noexcept {
    return {1 - (1 - startFrame) / frames, -1 / frames};
  }

  bool falls() const noexcept { return slope_ < 0; }
  bool hasEnded() const noexcept { return falls() && level_ <= 0; }
  bool isFullAllBlock() const noexcept {
    return level_ >= 1 && level_ + slope_ * kBlockFrames >= 1;
  }

  Vec4 at(int frame) const noexcept {
    const Vec4 line =
        static_cast<float>(level_ + slope_ * frame) + static_cast<float>(slope_) * Vec4{0, 1, 2, 3};
    return vmin(vmax(line, splat(0)), splat(1));
  }

  void nextBlock() noexcept { level_ += slope_ * kBlockFrames; }

 private:
  Fade(double level, double slope) : level_(level), slope_(slope) {}

  double level_ = 1, slope_ = 0;
};

// Adds audio to `to` from `startFrame` on, times `gainsAt(frame)`, which gives four frames' gains.
template <class Channels, class Gains>
void mixInto(Channels& to, int startFrame, Sides from, int frames, Gains gainsAt) noexcept {
  float *left = to[0] + startFrame, *right = to[1] + startFrame;
  int at = 0;
#pragma GCC unroll 4
  for (; at + 4 <= frames; at += 4) {
    const Vec4 gains = gainsAt(startFrame + at);
    store(left + at, load(left + at) + load(from[0] + at) * gains);
    store(right + at, load(right + at) + load(from[1] + at) * gains);
  }
  for (; at < frames; ++at) {
    const float gain = gainsAt(startFrame + at)[0];
    left[at] += from[0][at] * gain;
    right[at] += from[1][at] * gain;
  }
}

// A sound that starts out of silence needs no fade, and so keeps its whole attack.
inline bool followsSilence(Sides sides, int64_t frame) noexcept {
  constexpr int kFrames = 16;
  return std::ranges::all_of(sides, [frame](const float* side) {
    return std::all_of(side + frame - kFrames, side + frame,
                       [](float sample) { return std::abs(sample) < 1e-3f; });
  });
}

}  // namespace kb::sampling
