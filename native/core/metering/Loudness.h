#pragma once

#include <array>

#include "base/Signal.h"

namespace kb {

// Loudness by ITU-R BS.1770, in LUFS. Audio thread.
class Loudness {
 public:
  // Reported for silence. It is also the gate under which sound is not counted.
  static constexpr float kFloorLufs = -70.0f;

  explicit Loudness(double sampleRateHz);

  void measure(const Signal& signal) noexcept;
  void restart() noexcept;

  // Over the last three seconds.
  float shortTermLufs() const noexcept;
  // Since the last restart, leaving out the quiet parts.
  float integratedLufs() const noexcept;

 private:
  // Both sides at once. The high-pass sits so low that it needs doubles.
  using Pair = double __attribute__((vector_size(16)));
  struct Biquad {
    double b0, b1, b2, a1, a2;
    Pair z1{}, z2{};
    Pair run(Pair in) noexcept {
      const Pair out = b0 * in + z1;
      z1 = b1 * in + z2 - a1 * out;
      z2 = b2 * in - a2 * out;
      return out;
    }
  };
  struct Bin {
    double power = 0;
    int count = 0;
  };
  static constexpr int kBinsPerLu = 10;

  void finishHop() noexcept;
  double recentPower(size_t hops) const noexcept;
  double powerFrom(size_t firstBin) const noexcept;
  size_t binOf(double lufs) const noexcept;

  Biquad shelf_, highPass_;
  int hopFrames_, framesInHop_ = 0;
  double energy_ = 0;
  std::array<double, 30> hops_{};  // Mean power of each 100 ms.
  size_t hopCount_ = 0;
  std::array<Bin, 90 * kBinsPerLu> bins_{};  // Windows of 400 ms, by loudness.
};

}  // namespace kb
