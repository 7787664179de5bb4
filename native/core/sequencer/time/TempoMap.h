#pragma once

#include <algorithm>
#include <vector>

#include "device/TransportInfo.h"
#include "messages/transport.h"
#include "sequencer/time/Ticks.h"

namespace kb::sequencing {

// Ticks to frames and back. Nothing is rounded on the way, so nothing drifts.
class TempoMap final : public SongClock {
 public:
  // Control thread.
  explicit TempoMap(double rateHz, const wire::SetTempo& tempos = {.tempo = 120})
      : rateHz_(rateHz), steps_{{0, 0, tempos.tempo}} {
    for (size_t at = 0; at < tempos.changeTicks.size(); ++at) {
      const double tick = tempos.changeTicks[at];
      steps_.push_back({tick, framesAt(tick), tempos.changeTempos[at]});
    }
  }

  // For a map with no changes.
  void setSteadyTempo(double tempoBpm) noexcept { steps_.front().tempoBpm = tempoBpm; }

  double tempoAt(double tick) const noexcept { return stepAt(tick, &Step::tick).tempoBpm; }

  double framesAt(double tick) const noexcept {
    const Step& step = stepAt(tick, &Step::tick);
    return step.frames + (tick - step.tick) * 60 * rateHz_ / (kTicksPerQuarter * step.tempoBpm);
  }

  double tickAt(double frames) const noexcept {
    const Step& step = stepAt(frames, &Step::frames);
    return step.tick + (frames - step.frames) * kTicksPerQuarter * step.tempoBpm / (60 * rateHz_);
  }

  int64_t frameOfTick(double tick) const noexcept override { return nearest(framesAt(tick)); }
  double tickOfFrame(int64_t songFrame) const noexcept override { return tickAt(songFrame); }

 private:
  struct Step {
    double tick, frames, tempoBpm;
  };

  const Step& stepAt(double place, double Step::*measure) const noexcept {
    return *(std::ranges::upper_bound(steps_.begin() + 1, steps_.end(), place, {}, measure) - 1);
  }

  double rateHz_;
  std::vector<Step> steps_;
};

}  // namespace kb::sequencing
