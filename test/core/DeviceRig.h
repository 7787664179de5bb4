#pragma once

#include <complex>
#include <functional>
#include <numbers>

#include "RealtimeScope.h"
#include "devices/BuiltInDevices.h"

namespace kb::test {

inline constexpr std::array kRatesHz{44'100.0, 48'000.0, 96'000.0};

inline double toDb(double gain) { return 20 * std::log10(gain + 1e-30); }

// A stretch of rendered sound.
struct Take {
  double rateHz;
  std::vector<float> left, right;

  // The peak level of the left side's tone at `hz`. Its window leaks less than −92 dB.
  double levelAt(double hz) const {
    std::complex<double> sum, turn = 1;
    const std::complex step = std::polar(1.0, 2 * std::numbers::pi * hz / rateHz);
    const auto count = static_cast<double>(left.size());
    for (size_t at = 0; at < left.size(); ++at, turn *= step) {
      const double c = std::cos(2 * std::numbers::pi * static_cast<double>(at) / count);
      sum += turn * (left[at] * (0.21747 + c * (-0.45325 + c * (0.28256 - c * 0.04672))));
    }
    return 2 * std::abs(sum) / (0.35875 * count);
  }
  double dbAt(double hz) const { return toDb(levelAt(hz)); }

  // Of a plain tone, from its first and last upward zero crossings.
  double pitchHz() const {
    std::vector<double> crossings;
    for (size_t at = 1; at < left.size(); ++at) {
      if (left[at - 1] < 0 && left[at] >= 0) {
        crossings.push_back(static_cast<double>(at) - left[at] / (left[at] - left[at - 1]));
      }
    }
    return rateHz * static_cast<double>(crossings.size() - 1) /
           (crossings.back() - crossings.at(0));
  }

  // Infinite if any sample is not a number.
  float peak() const {
    float highest = 0.0f;
    for (const auto* side : {&left, &right}) {
      for (const float sample : *side)
        highest = std::max(highest, std::isnan(sample) ? INFINITY : std::abs(sample));
    }
    return highest;
  }

  // How sharply the wave bends. A low tone hardly does; a click bends by its whole height.
  float sharpestBend() const {
    float sharpest = 0.0f;
    for (const auto* side : {&left, &right}) {
      for (size_t at = 2; at < side->size(); ++at) {
        sharpest =
            std::max(sharpest, std::abs((*side)[at] - 2 * (*side)[at - 1] + (*side)[at - 2]));
      }
    }
    return sharpest;
  }

  Take& operator+=(const Take& next) {
    left.insert(left.end(), next.left.begin(), next.left.end());
    right.insert(right.end(), next.right.begin(), next.right.end());
    return *this;
  }
};

// One built-in device on its own, outside the mixer.
class DeviceRig {
 public:
  struct Setting {
    template <class Value>
    Setting(uint32_t param, Value to) : index(param), value(static_cast<float>(to)) {}
    uint32_t index;
    float value;
  };
  using Settings = std::initializer_list<Setting>;

  DeviceRig(wire::DeviceKind kind, double rateHz, Settings settings = {})
      : context(rateHz), device(BuiltInDevices::make({1, kind}, context)) {
    set(settings);
  }

  void set(Settings settings) {
    for (const auto& [index, value] : settings) device->setParam(index, value, 0);
  }

  // For the next block.
  void play(const Event& event) { events_.push_back(event); }

  void feedTone(double hz, double level) {
    input = [=](double seconds) { return level * std::sin(2 * std::numbers::pi * hz * seconds); };
  }

  // Rounded up to whole blocks.
  Take render(double seconds) {
    Take take{context.sampleRateHz};
    while (static_cast<double>(take.left.size()) < seconds * take.rateHz) {
      Signal audio{.sounding = input != nullptr};
      auto& [left, right] = audio.channels;
      for (int at = 0; input && at < kBlockFrames; ++at) {
        left[at] = right[at] =
            static_cast<float>(input(static_cast<double>(context.frame + at) / take.rateHz));
      }
      {
        const RealtimeScope realtime;
        device->process({.audio = audio,
                         .transport = transport,
                         .events = events_,
                         .waking = context.frame == 0});
      }
      sounding = audio.sounding;
      audio.open();
      take.left.insert(take.left.end(), left, left + kBlockFrames);
      take.right.insert(take.right.end(), right, right + kBlockFrames);
      events_.clear();
      context.frame += kBlockFrames;
    }
    return take;
  }

  EngineContext context;
  std::unique_ptr<Device> device;
  TransportInfo transport;
  std::function<double(double seconds)> input;  // An effect's, on both sides.
  bool sounding = false;                        // In the last block.

 private:
  std::vector<Event> events_;
};

}  // namespace kb::test
