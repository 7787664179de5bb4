#include "devices/parts/StereoFilter.h"

namespace kb::devices {

StereoFilter::StereoFilter(double rateHz)
    : warp_(rateHz), damping_(rateHz), dry_(rateHz, 1), band_(rateHz), low_(rateHz) {}

void StereoFilter::aim(float warp, const FilterShape& shape) noexcept {
  warp_.aim(warp);
  damping_.aim(shape.damping);
  if (isFlat()) restart();
  dry_.aim(shape.dry);
  band_.aim(shape.band / 2);
  low_.aim(shape.low / 2);
}

void StereoFilter::restart() noexcept {
  for (Glide* glide : {&warp_, &damping_, &dry_, &band_, &low_}) glide->snap();
  state_ = {};
}

bool StereoFilter::rings() const noexcept {
  return !isFlat() && largestOf(vabs(state_.band) + vabs(state_.low)) > 1e-6f;
}

void StereoFilter::process(Signal& audio) noexcept {
  if (isFlat()) return;
  const Ramp warp = warp_.next(), damping = damping_.next();
  auto tuning = Svf::Tuning::of(splat(warp.from), splat(damping.from));
  const auto tuningStep =
      tuning.stepToward(Svf::Tuning::of(splat(warp.to), splat(damping.to)), kBlockFrames);

  const Ramp ramps[] = {dry_.next(), band_.next(), low_.next()};
  Vec4 weights[3], weightSteps[3];
  for (int part = 0; part < 3; ++part) {
    weights[part] = splat(ramps[part].from);
    weightSteps[part] = splat((ramps[part].to - ramps[part].from) / kBlockFrames);
  }

  auto& [left, right] = audio.channels;
  Svf state = state_;
  for (int at = 0; at < kBlockFrames; ++at) {
    tuning += tuningStep;
    for (int part = 0; part < 3; ++part) weights[part] += weightSteps[part];
    const Vec4 input{left[at], right[at]};
    const auto [band, low] = state.run(input, tuning);
    const Vec4 output = weights[0] * input + weights[1] * band + weights[2] * low;
    left[at] = output[0];
    right[at] = output[1];
  }
  state.flush();
  state_ = state;
}

}  // namespace kb::devices
