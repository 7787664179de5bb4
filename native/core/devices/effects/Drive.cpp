#include "devices/effects/Drive.h"

#include "base/Levels.h"

namespace kb::devices {

namespace {

// The curves that src/music/devices/curves.js draws. This one is close to tanh.
inline Vec4 softCurve(Vec4 input) noexcept {
  const Vec4 x = clamped(input, -3, 3);
  return x * (27.0f + x * x) / (27.0f + 9.0f * x * x);
}

inline Vec4 driveCurve(wire::DriveShape shape, Vec4 input) noexcept {
  switch (shape) {
    case wire::DriveShape::kTube: {
      const Vec4 bias = splat(wire::kTubeBias);
      return softCurve(input + bias) - softCurve(bias);
    }
    case wire::DriveShape::kHard: {
      const Vec4 x = clamped(0.8f * input, -1, 1);
      return x * (1.25f - 0.25f * (x * x) * (x * x));
    }
    case wire::DriveShape::kFold: {
      const Vec4 cycles = input * (std::numbers::inv_pi_v<float> / 2);
      return sinPi(clamped(2.0f * (cycles - rounded(cycles)), -1, 1));
    }
    default:
      return softCurve(input);
  }
}

float makeupFor(float driveDb) noexcept {
  constexpr float kLevel = wire::kDriveSteadyLevel;
  return kLevel / softCurve(splat(kLevel * dbToGain(driveDb)))[0];
}

}  // namespace

Drive::Drive(double rateHz)
    : Effect(rateHz),
      dryDelays_(2, DelayLine(Oversampler::kLatencyFrames)),
      tone_(rateHz),
      rumbleCut_(rateHz),
      leavingShare_(rateHz) {
  rumbleCut_.aim(warpOf(kRumbleHz / 2, rateHz), FilterShape::highPass());
}

void Drive::retune() noexcept {
  tone_.aim(warpOf(knobs_[kToneHz], rateHz_), FilterShape::lowPass());
}

void Drive::restart() noexcept {
  for (Oversampler& oversampler : oversamplers_) oversampler.forget();
  for (DelayLine& delay : dryDelays_) delay.forget();
  tone_.restart();
  rumbleCut_.restart();
  shape_ = knobs_.choice<wire::DriveShape>(kShape);
  leavingShare_.snap();
}

void Drive::render(const DeviceBlock& block) noexcept {
  if (const auto wanted = knobs_.choice<wire::DriveShape>(kShape);
      wanted != shape_ && leavingShare_.restsAt(0)) {
    leavingShape_ = std::exchange(shape_, wanted);
    leavingShare_ = Glide(rateHz_, 1);
    leavingShare_.aim(0);
  }
  const Ramp drive = knobs_.ramp(kDriveDb, dbToGain), makeup = knobs_.ramp(kDriveDb, makeupFor);
  const Ramp leaving = leavingShare_.next();
  const auto shape = [&](float* points) {
    // Rounding off at −160 dB keeps the curves' high powers from becoming denormal.
    drive.forEach(
        [=](int at, Vec4 gains) { store(points + at, (load(points + at) * gains + 0.1f) - 0.1f); });
    leaving.forEach([&](int at, Vec4 shares) {
      const Vec4 input = load(points + at), output = driveCurve(shape_, input);
      store(points + at,
            leaving.is(0) ? output : output + (driveCurve(leavingShape_, input) - output) * shares);
    });
    makeup.forEach([=](int at, Vec4 gains) { store(points + at, load(points + at) * gains); });
  };

  Signal wet = block.audio;
  for (int side = 0; side < 2; ++side) {
    oversamplers_[side].process(wet.channels[side], shape);
    dryDelays_[side].pass(Oversampler::kLatencyFrames, block.audio.channels[side]);
  }
  rumbleCut_.process(wet);
  tone_.process(wet);
  block.audio.crossfade(wet, knobs_.ramp(kMix));
  block.audio.scale(knobs_.ramp(kOutputDb, dbToGain));
}

}  // namespace kb::devices
