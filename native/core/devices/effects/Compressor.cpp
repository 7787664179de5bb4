#include "devices/effects/Compressor.h"

#include "devices/parts/VecMath.h"

namespace kb::devices {

constexpr float kDbPerOctave = 6.0205999f;

void Compressor::retune() noexcept {
  attackShare_ = -std::expm1(-1.0 / framesOf(knobs_[kAttackMs]));
  releaseShare_ = -std::expm1(-1.0 / framesOf(knobs_[kReleaseMs]));
}

// Inside the knee, the slope grows evenly from none to the ratio's.
void Compressor::askReductions(const Signal& key, float* reductionsDb) const noexcept {
  knobs_.ramp(kThresholdDb).forEach([&](int at, Vec4 thresholdsDb) {
    const Vec4 levels = vmax(vabs(load(key.channels[0] + at)), vabs(load(key.channels[1] + at)));
    store(reductionsDb + at, kDbPerOctave * log2Of(levels + 1e-9f) - thresholdsDb);
  });
  knobs_.ramp(kKneeDb).forEach([&](int at, Vec4 kneesDb) {
    const Vec4 intoKnee = vmax(load(reductionsDb + at) + kneesDb / 2, Vec4{});
    const Vec4 bent = vmin(intoKnee, kneesDb);
    store(reductionsDb + at, bent * bent / (2 * kneesDb + 1e-3f) + intoKnee - bent);
  });
  knobs_.ramp(kRatio, [](float ratio) { return 1 - 1 / ratio; }).forEach([&](int at, Vec4 slopes) {
    store(reductionsDb + at, load(reductionsDb + at) * slopes);
  });
}

// The release holds each crest until the next, and the attack follows that. So a steady tone gets
// the whole ratio, however slow the attack. Gives the block's deepest reduction.
float Compressor::smooth(float* reductionsDb) noexcept {
  double held = heldDb_, reduction = reductionDb_, deepest = 0;
  for (int at = 0; at < kBlockFrames; ++at) {
    const double asked = reductionsDb[at];
    held = std::max(asked, held * (1 - releaseShare_) + asked * releaseShare_);
    reduction = reduction * (1 - attackShare_) + held * attackShare_;
    reductionsDb[at] = static_cast<float>(reduction);
    deepest = std::max(deepest, reduction);
  }
  heldDb_ = held > 1e-6 ? held : 0;
  reductionDb_ = reduction > 1e-6 ? reduction : 0;
  return static_cast<float>(deepest);
}

void Compressor::render(const DeviceBlock& block) noexcept {
  const Signal& key = block.sideChain ? *block.sideChain : block.audio;
  float reductionsDb[kBlockFrames] = {};
  if (key.sounding) askReductions(key, reductionsDb);
  meter_.take(key.peak(), smooth(reductionsDb));

  float gains[kBlockFrames];
  knobs_.ramp(kMakeupDb).forEach([&](int at, Vec4 makeupsDb) {
    store(gains + at, exp2Of((makeupsDb - load(reductionsDb + at)) * (1 / kDbPerOctave)));
  });
  knobs_.ramp(kMix).forEach([&](int at, Vec4 mixes) {
    const Vec4 mixed = 1.0f + mixes * (load(gains + at) - 1.0f);
    for (float* side : block.audio.channels) store(side + at, load(side + at) * mixed);
  });
}

}  // namespace kb::devices
