#pragma once

#include <array>
#include <utility>

#include "base/Signal.h"

namespace kb::devices {

// The block on which a voice's waves are drawn. The correction of an edge reaches some frames each
// way, so waves are drawn that many frames late, and their end spills into the next block.
class Canvas {
 public:
  static constexpr int kReach = 8;
  using Spill = std::array<Vec4, 2 * kReach / 4>;

  float& operator[](int frame) noexcept { return frames_[frame]; }
  Vec4 fourAt(int frame) const noexcept { return load(frames_ + frame); }

  void begin() noexcept {
    blank_ = true;
    for (int at = 0; at < kReach; at += 4) {
      store(frames_ + at, Vec4{});
      store(frames_ + kReach + kBlockFrames + at, Vec4{});
    }
  }

  // `layer(put)` calls `put(frame, samples)` for every four frames of the block.
  template <class Layer>
  void draw(Layer layer) noexcept {
    float* to = frames_ + kReach;
    if (std::exchange(blank_, false)) {
      layer([to](int at, Vec4 samples) { store(to + at, samples); });
    } else {
      layer([to](int at, Vec4 samples) { store(to + at, load(to + at) + samples); });
    }
  }

  // Adds what the last block spilled, and replaces that with its own.
  void finish(Spill& spill) noexcept {
    if (blank_) std::fill_n(frames_ + kReach, kBlockFrames, 0.0f);
    for (int at = 0; at < 2 * kReach; at += 4) {
      store(frames_ + at, fourAt(at) + std::exchange(spill[at / 4], fourAt(kBlockFrames + at)));
    }
  }

 private:
  alignas(16) float frames_[kBlockFrames + 2 * kReach];
  bool blank_;
};

}  // namespace kb::devices
