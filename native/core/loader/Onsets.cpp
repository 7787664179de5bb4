#include "loader/Onsets.h"

#include "devices/parts/FilterShape.h"
#include "devices/parts/Svf.h"

namespace kb::loading {
namespace {

using devices::Svf;

constexpr double kHopsPerSecond = 750;
constexpr float kBandHz[2][4] = {{90, 250, 600, 1300}, {2600, 5000, 9000, 15000}};
constexpr float kBandDamping = 0.6f;
// A wide band's level wavers less by chance, so a rise there counts for more.
constexpr Vec4 kBandWeights[2] = {{0.1f, 0.15f, 0.3f, 0.6f}, {1.1f, 1.7f, 2.3f, 2.5f}};

// A rise compares the next window with the loudest of the last few, so that the slow waves of a
// bass note are no rise.
constexpr int kWindowHops = 6, kPastWindows = 3;
constexpr int kNearestOnsetHops = 26;
constexpr float kFloorShare = 3e-6f, kWeakestRiseDb = 0.8f;

// The power of the four low bands, then of the four high ones.
using Bands = std::array<Vec4, 2>;

std::vector<Bands> powerByHop(Stretch& sound, double sampleRateHz) {
  std::array<Svf::Tuning, 2> tunings{};
  for (int half = 0; half < 2; ++half) {
    Vec4 warps{};
    for (int band = 0; band < 4; ++band)
      warps[band] = devices::warpOf(kBandHz[half][band], sampleRateHz);
    tunings[half] = Svf::Tuning::of(warps, splat(kBandDamping));
  }

  const int hopFrames = onsetHopFrames(sampleRateHz);
  const float scale = kBandDamping * kBandDamping / static_cast<float>(4 * hopFrames);
  std::vector<Bands> powers(sound.frames / hopFrames);
  const float *left = sound.side(0), *right = sound.side(1);
  Svf lows, highs;
  float before = 0;
  for (Bands& power : powers) {
    Vec4 lowSum{}, highSum{};
    for (int frame = 0; frame < hopFrames; ++frame) {
      const float sample = 0.5f * (*left++ + *right++);
      // The high bands hear the slope, which keeps loud bass out of them.
      const Vec4 low = lows.run(splat(sample), tunings[0]).band;
      const Vec4 high = highs.run(splat(sample - before), tunings[1]).band;
      before = sample;
      lowSum += low * low;
      highSum += high * high;
    }
    lows.flush();
    highs.flush();
    power = {lowSum * scale, highSum * scale};
  }
  return powers;
}

std::vector<float> riseByHop(std::vector<Bands> powers, float peak) {
  const int hops = static_cast<int>(powers.size()) - kWindowHops;
  for (int hop = 0; hop < hops; ++hop) {
    for (int half = 0; half < 2; ++half) {
      for (int ahead = 1; ahead < kWindowHops; ++ahead)
        powers[hop][half] += powers[hop + ahead][half];
    }
  }

  const float floor = kWindowHops * kFloorShare * peak * peak + 1e-20f;
  std::vector<float> rises(std::max(hops, 0));
  for (int hop = kPastWindows * kWindowHops; hop < hops; ++hop) {
    Vec4 squares{};
    for (int half = 0; half < 2; ++half) {
      Vec4 past{};
      for (int back = kWindowHops; back <= kPastWindows * kWindowHops; back += 2) {
        past = vmax(past, powers[hop - back][half]);
      }
      const Vec4 octaves = devices::log2Of((powers[hop][half] + floor) / (past + floor));
      squares += kBandWeights[half] * octaves * vmax(octaves, splat(0));
    }
    rises[hop] = 3.01f * std::sqrt(sumOf(squares) / 8);
  }
  return rises;
}

}  // namespace

int onsetHopFrames(double sampleRateHz) {
  return static_cast<int>(std::lround(sampleRateHz / kHopsPerSecond));
}

std::vector<Onset> findOnsets(Stretch& sound, double sampleRateHz, float peak) {
  const std::vector<float> rises = riseByHop(powerByHop(sound, sampleRateHz), peak);
  const int hopFrames = onsetHopFrames(sampleRateHz);
  std::vector<Onset> onsets;
  for (int hop = kNearestOnsetHops; hop + kNearestOnsetHops < std::ssize(rises); ++hop) {
    const auto here = rises.begin() + hop;
    if (*here >= kWeakestRiseDb &&
        std::max_element(here - kNearestOnsetHops, here + kNearestOnsetHops + 1) == here) {
      onsets.push_back({hop * hopFrames - hopFrames / 2, *here});
    }
  }
  return onsets;
}

}  // namespace kb::loading
