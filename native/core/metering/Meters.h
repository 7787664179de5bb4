#pragma once

#include "metering/Loudness.h"
#include "metering/TruePeak.h"
#include "mixer/Mixer.h"

namespace kb {

// Measures the master, and reports it with every strip's peaks.
class Meters {
 public:
  Meters(EngineContext& context, const Mixer& mixer)
      : context_(context), mixer_(mixer), loudness_(context.sampleRateHz) {}

  void handle(const wire::RestartLoudness&) {
    context_.commands.post([this] {
      loudness_.restart();
      truePeak_ = 0.0f;
    });
  }

  // Audio thread.
  void setLoad(float load) noexcept { load_ = load; }
  float integratedLufs() const noexcept { return loudness_.integratedLufs(); }
  float truePeak() const noexcept { return truePeak_; }

  void measure(const Signal& master) noexcept {
    loudness_.measure(master);
    float peaks[kBlockFrames];
    detector_.measure(master, peaks, truePeak_);
    Vec4 highest = splat(truePeak_);
    for (int at = 0; at < kBlockFrames; at += 4) highest = vmax(highest, load(peaks + at));
    truePeak_ = largestOf(highest);
    if (context_.isReportBlock) report();
  }

 private:
  static constexpr size_t kMaxStrips = 512;

  void report() noexcept {
    std::array<uint32_t, kMaxStrips> strips;
    std::array<float, 2 * kMaxStrips> peaks;
    size_t count = 0;
    for (const auto& [node, strip] : mixer_.strips()) {
      if (count == kMaxStrips) break;
      peaks[2 * count] = strip->takePeak(0);
      peaks[2 * count + 1] = strip->takePeak(1);
      strips[count++] = node;
    }
    context_.reports.pushIfRoomy(wire::Meters{.strips = {strips.data(), count},
                                              .peaks = {peaks.data(), 2 * count},
                                              .shortTermLufs = loudness_.shortTermLufs(),
                                              .integratedLufs = integratedLufs(),
                                              .truePeak = truePeak_,
                                              .load = load_,
                                              .latencyFrames = mixer_.latencyFrames(),
                                              .sampleRateHz = context_.sampleRateHz});
  }

  EngineContext& context_;
  const Mixer& mixer_;
  Loudness loudness_;
  TruePeak detector_;
  float truePeak_ = 0.0f, load_ = 0.0f;
};

}  // namespace kb
