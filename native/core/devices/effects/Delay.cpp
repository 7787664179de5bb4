#include "devices/effects/Delay.h"

namespace kb::devices {

// A half note at 20 BPM. At slower tempos the time is halved until it fits, so it stays in step.
constexpr double kLongestEchoSeconds = 6;

Delay::Delay(double rateHz)
    : Effect(rateHz),
      lines_{DelayLine(kLongestEchoSeconds * rateHz), DelayLine(kLongestEchoSeconds * rateHz)},
      lowCut_(rateHz),
      highCut_(rateHz) {}

// At the far end of its range, each cut is off.
void Delay::retune() noexcept {
  const float lowHz = knobs_[kLowCutHz], highHz = knobs_[kHighCutHz];
  const bool cutsLows = std::round(lowHz) > kRanges[kLowCutHz].min;
  const bool cutsHighs = std::round(highHz) < kRanges[kHighCutHz].max;
  lowCut_.aim(warpOf(lowHz, rateHz_), cutsLows ? FilterShape::highPass() : FilterShape{});
  highCut_.aim(warpOf(highHz, rateHz_), cutsHighs ? FilterShape::lowPass() : FilterShape{});
}

void Delay::restart() noexcept {
  for (DelayLine& line : lines_) line.forget();
  lowCut_.restart();
  highCut_.restart();
}

// With full ping-pong all the input enters on the left, and each echo changes sides.
void Delay::feed(const Signal& input, const Signal& echo) noexcept {
  Signal next = echo;
  next.scale(knobs_.ramp(kFeedback));
  next.open();
  float *left = next.channels[0], *right = next.channels[1];
  knobs_.ramp(kPingPong).forEach([&](int at, Vec4 crossed) {
    const Vec4 inLeft = load(input.channels[0] + at), inRight = load(input.channels[1] + at);
    const Vec4 backLeft = load(left + at), backRight = load(right + at), kept = 1.0f - crossed;
    const Vec4 both = (inLeft + inRight) * (std::numbers::sqrt2_v<float> / 2);
    store(left + at, flushed(kept * (inLeft + backLeft) + crossed * (both + backRight)));
    store(right + at, flushed(kept * (inRight + backRight) + crossed * backLeft));
  });
  lines_[0].write(left);
  lines_[1].write(right);
}

void Delay::render(const DeviceBlock& block) noexcept {
  double seconds = wire::kDelayQuarters[knobs_.choice<size_t>(kTime)] * 60 /
                   std::max(block.transport.tempoBpm, 1.0);
  while (seconds > kLongestEchoSeconds) seconds /= 2;
  echoFrames_ = static_cast<int>(std::lround(seconds * rateHz_));

  Signal echo{.sounding = true};
  for (int side = 0; side < 2; ++side) lines_[side].read(echoFrames_, echo.channels[side]);
  lowCut_.process(echo);
  highCut_.process(echo);
  feed(block.audio, echo);
  mixIn(block.audio, echo);
}

}  // namespace kb::devices
