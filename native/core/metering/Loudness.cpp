#include "metering/Loudness.h"

#include <cmath>
#include <numbers>

namespace kb {

static double powerToLufs(double power) {
  return std::max<double>(-0.691 + 10 * std::log10(power + 1e-30), Loudness::kFloorLufs);
}

// The standard gives its two filters at 48 kHz; these corners and gains reproduce them at any rate.
Loudness::Loudness(double sampleRateHz) : hopFrames_(static_cast<int>(sampleRateHz / 10)) {
  const auto design = [&](double cornerHz, double q, auto numerator) {
    const double k = std::tan(std::numbers::pi * cornerHz / sampleRateHz);
    const double a0 = 1 + k / q + k * k;
    const auto [b0, b1, b2] = numerator(k, k / q, a0);
    return Biquad{b0, b1, b2, 2 * (k * k - 1) / a0, (1 - k / q + k * k) / a0};
  };
  shelf_ = design(1681.974450955533, 0.7071752369554196, [](double k, double damping, double a0) {
    const double high = std::pow(10.0, 3.999843853973347 / 20);
    const double band = std::pow(high, 0.4996667741545416) * damping;
    return std::array{(high + band + k * k) / a0, 2 * (k * k - high) / a0,
                      (high - band + k * k) / a0};
  });
  highPass_ = design(38.13547087602444, 0.5003270373238773, [](double, double, double) {
    return std::array{1.0, -2.0, 1.0};
  });
}

void Loudness::measure(const Signal& signal) noexcept {
  Biquad shelf = shelf_, highPass = highPass_;
  for (int at = 0; at < kBlockFrames;) {
    const int end = std::min(kBlockFrames, at + hopFrames_ - framesInHop_);
    Pair energy{};
    for (int frame = at; signal.sounding && frame < end; ++frame) {
      const Pair weighted =
          highPass.run(shelf.run(Pair{signal.channels[0][frame], signal.channels[1][frame]}));
      energy += weighted * weighted;
    }
    // A side that has fallen silent is cleared, before its filters decay into slow denormals.
    for (int side = 0; side < 2; ++side) {
      if (energy[side] < 1e-40)
        shelf.z1[side] = shelf.z2[side] = highPass.z1[side] = highPass.z2[side] = 0;
    }
    energy_ += energy[0] + energy[1];
    framesInHop_ += end - at;
    at = end;
    if (framesInHop_ == hopFrames_) finishHop();
  }
  shelf_ = shelf;
  highPass_ = highPass;
}

void Loudness::restart() noexcept {
  bins_.fill({});
  hopCount_ = framesInHop_ = 0;
  energy_ = 0;
}

void Loudness::finishHop() noexcept {
  hops_[hopCount_++ % hops_.size()] = energy_ / hopFrames_;
  energy_ = 0;
  framesInHop_ = 0;
  const double power = recentPower(4);
  if (const double lufs = powerToLufs(power); hopCount_ >= 4 && lufs > kFloorLufs) {
    Bin& bin = bins_[binOf(lufs)];
    bin.power += power;
    ++bin.count;
  }
}

size_t Loudness::binOf(double lufs) const noexcept {
  return std::min(static_cast<size_t>(std::max(lufs - kFloorLufs, 0.0) * kBinsPerLu),
                  bins_.size() - 1);
}

double Loudness::recentPower(size_t hops) const noexcept {
  double sum = 0;
  for (size_t back = 1; back <= std::min(hops, hopCount_); ++back) {
    sum += hops_[(hopCount_ - back) % hops_.size()];
  }
  return sum / static_cast<double>(hops);
}

double Loudness::powerFrom(size_t firstBin) const noexcept {
  Bin total;
  for (size_t at = firstBin; at < bins_.size(); ++at) {
    total.power += bins_[at].power;
    total.count += bins_[at].count;
  }
  return total.count == 0 ? 0 : total.power / total.count;
}

float Loudness::shortTermLufs() const noexcept {
  return static_cast<float>(powerToLufs(recentPower(hops_.size())));
}

float Loudness::integratedLufs() const noexcept {
  constexpr double kRelativeGateLu = 10;
  return static_cast<float>(
      powerToLufs(powerFrom(binOf(powerToLufs(powerFrom(0)) - kRelativeGateLu))));
}

}  // namespace kb
