#pragma once

#include "base/EngineContext.h"
#include "mixer/Stage.h"
#include "sequencer/time/Stretch.h"

namespace kb::sequencing {

// The player hears the song later than it is rendered. This remembers the last few seconds, so that
// a report can be stamped with what was heard at a given moment. Audio thread.
class Hearing {
 public:
  Hearing(const EngineContext& context, const Stage& stage) : context_(context), stage_(stage) {}

  void remember(const Stretch& stretch, Tick restTick) noexcept {
    const double tick = stretch.tempos->tickAt(stretch.startFrame - stretch.zeroFrame);
    moments_[++newest_ % kMoments] = {
        .frame = context_.frame + stretch.startFrame,
        .tick = tick,
        .ticksPerFrame =
            stretch.tempos->tempoAt(tick) * kTicksPerQuarter / (60 * context_.sampleRateHz),
        .steadyOffset = stretch.steadyOffset,
        .restTick = restTick,
        .pass = stretch.pass,
        .motion = stretch.motion};
  }

  // When an event at a frame of the current block leaves the speaker, and the other way round.
  double secondsOf(double blockFrame) const noexcept {
    return context_.heardAtSeconds + (blockFrame + stage_.latencyFrames()) / context_.sampleRateHz;
  }
  double blockFrameOf(double seconds) const noexcept {
    return (seconds - secondsOf(0)) * context_.sampleRateHz;
  }

  // Fills in the rest of a stamp from its `atSeconds`.
  template <class Report>
  void stamp(Report& report) const noexcept {
    const double frame = context_.frame + blockFrameOf(report.atSeconds);
    size_t at = newest_;
    while (at > 1 && newest_ - at < kMoments - 1 && moments_[at % kMoments].frame > frame + 0.5)
      --at;
    const Moment& moment = moments_[at % kMoments];
    const double frames = std::clamp<double>(frame - moment.frame, 0, kBlockFrames);
    fill(report, moment, moment.tick + frames * moment.ticksPerFrame);
    if (!report.playing) report.tick = moment.restTick;
  }

  // For what the core itself played on a tick.
  template <class Report>
  void stamp(Report& report, const Stretch& stretch, Tick tick) const noexcept {
    report.atSeconds = secondsOf(stretch.frameOf(tick));
    fill(report, stretch, tick);
    if (!report.playing) report.tick = moments_[newest_ % kMoments].restTick;
  }

 private:
  static constexpr size_t kMoments = 2048;

  struct Moment {
    int64_t frame;
    double tick, ticksPerFrame, steadyOffset;
    Tick restTick;
    uint32_t pass;
    Motion motion;
  };

  template <class Report, class Source>
  static void fill(Report& report, const Source& source, double tick) noexcept {
    report.playing = source.motion != Motion::kStopped;
    report.countingIn = source.motion == Motion::kLeadingIn;
    report.tick = tick;
    report.pass = source.pass;
    report.steadyTick = tick + source.steadyOffset;
  }

  const EngineContext& context_;
  const Stage& stage_;
  std::vector<Moment> moments_ = std::vector<Moment>(kMoments);
  size_t newest_ = 0;
};

}  // namespace kb::sequencing
