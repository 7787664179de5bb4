#pragma once

#include <numbers>

#include "base/EngineContext.h"
#include "sequencer/time/Stretch.h"

namespace kb::sequencing {

// Clicks on every beat of the meter, higher and louder on the first. Audio thread.
class Metronome {
 public:
  explicit Metronome(const EngineContext& context)
      : context_(context), accent_(click(1760, 0.7)), beat_(click(1175, 0.4)) {
    clicks_.reserve(256);
  }

  void setGain(float gain) noexcept { gain_ = gain; }

  // Clicks join the sound after the mixer, so they wait for as long as the mixer takes.
  void count(const Stretch& stretch, Tick beatTicks, int delayFrames) noexcept {
    for (Tick tick = ceilTo(stretch.from, beatTicks); tick < stretch.to; tick += beatTicks) {
      if (clicks_.size() == clicks_.capacity()) return;
      clicks_.push_back({context_.frame + stretch.frameOf(tick) + delayFrames,
                         phaseOf(tick, stretch.barTicks) == 0 ? accent_ : beat_});
    }
  }

  void addTo(Signal& signal) noexcept {
    std::erase_if(clicks_, [&](const Click& click) {
      const int64_t start = click.startFrame - context_.frame;
      const int64_t end = start + std::ssize(click.samples);
      for (int64_t at = std::max<int64_t>(start, 0); at < std::min<int64_t>(end, kBlockFrames);
           ++at) {
        signal.open();
        for (auto& side : signal.channels) side[at] += gain_ * click.samples[at - start];
      }
      return end <= kBlockFrames;
    });
  }

 private:
  static constexpr double kClickSeconds = 0.04;

  struct Click {
    int64_t startFrame;
    std::span<const float> samples;
  };

  std::vector<float> click(double pitchHz, double peak) const {
    std::vector<float> samples(static_cast<size_t>(kClickSeconds * context_.sampleRateHz));
    for (size_t at = 0; at < samples.size(); ++at) {
      const double seconds = at / context_.sampleRateHz;
      samples[at] = peak * std::pow(1 - seconds / kClickSeconds, 4) *
                    std::cos(2 * std::numbers::pi * pitchHz * seconds);
    }
    return samples;
  }

  const EngineContext& context_;
  const std::vector<float> accent_, beat_;
  std::vector<Click> clicks_;
  float gain_ = 1;
};

}  // namespace kb::sequencing
