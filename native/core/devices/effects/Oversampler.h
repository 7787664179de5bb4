#pragma once

#include "base/Signal.h"
#include "base/WindowedSinc.h"

namespace kb::devices {

// Runs one channel through a curve at eight times the rate, so that the harmonics which the curve
// adds are filtered off instead of folding back.
class Oversampler {
 public:
  static constexpr int kTaps = 24;
  static constexpr int kLatencyFrames = kTaps - 1;

  // Control thread.
  Oversampler() {
    for (int phase = 0; phase < kPhases; ++phase) {
      double weights[kTaps], sum = 0;
      for (int tap = 0; tap < kTaps; ++tap) {
        const double frames = tap + (phase + 0.5) / kPhases - kTaps / 2.0;
        sum += weights[tap] = windowedSinc(frames, 0.47, kTaps / 2.0, 7.5);
      }
      for (int tap = 0; tap < kTaps; ++tap)
        weights_[phase][tap] = static_cast<float>(weights[tap] / sum);
    }
  }

  // Audio thread.
  void forget() noexcept {
    input_ = {};
    shaped_ = {};
  }

  // Audio thread. `shape` changes a block in place: one for each of the eight points in a frame.
  template <class Shape>
  void process(float* block, Shape shape) noexcept {
    std::copy_n(block, kBlockFrames, advance(input_));
    std::fill_n(block, kBlockFrames, 0.0f);
    for (int phase = 0; phase < kPhases; ++phase) {
      float* points = advance(shaped_[phase]);
      std::fill_n(points, kBlockFrames, 0.0f);
      addFiltered(input_, weights_[phase], 1.0f, points);
      shape(points);
      addFiltered(shaped_[phase], weights_[kPhases - 1 - phase], 1.0f / kPhases, block);
    }
  }

 private:
  static constexpr int kPhases = 8;
  // The end of the last block, then this one.
  using History = std::array<float, kTaps + kBlockFrames>;

  static float* advance(History& history) noexcept {
    return std::copy_n(&history[kBlockFrames], kTaps, history.data());
  }

  // Eight sums at a time, so that none waits for another.
  static void addFiltered(const History& history, const float* weights, float gain,
                          float* to) noexcept {
    for (int at = 0; at < kBlockFrames; at += 32) {
      Vec4 sums[8] = {};
      for (int tap = 0; tap < kTaps; ++tap) {
        const float* from = &history[kTaps + at - tap];
        for (int four = 0; four < 8; ++four) sums[four] += weights[tap] * load(from + 4 * four);
      }
      for (int four = 0; four < 8; ++four) {
        store(to + at + 4 * four, load(to + at + 4 * four) + gain * sums[four]);
      }
    }
  }

  float weights_[kPhases][kTaps] = {};
  History input_{};
  std::array<History, kPhases> shaped_{};
};

}  // namespace kb::devices
