#include "devices/glaze/Patch.h"

#include "base/Levels.h"
#include "params/Controller.h"

namespace kb::devices {

// Leaves room for chords on sixteen tracks.
constexpr float kVoiceGain = 0.1f;

Patch::Patch(double sampleRateHz)
    : rateHz(sampleRateHz),
      blockSeconds(static_cast<float>(kBlockFrames / sampleRateHz)),
      knobs(sampleRateHz),
      addedResonance_(sampleRateHz) {
  derive();
}

void Patch::take(const Event& event) noexcept {
  using params::Controller;
  if (event.kind == Event::kBend) bend = event.value;
  if (event.kind == Event::kPressure) pressure = event.value / 127;
  if (event.kind != Event::kController) return;
  const auto offCentre = [&] {
    return event.value / Controller::kRanges[event.id].defaultValue - 1;
  };
  if (event.id == Controller::kCc1) wheel = event.value / 127;
  if (event.id == Controller::kCc71) addedResonance_.aim(offCentre() / 2);
  if (event.id == Controller::kCc74) brightness = offCentre();
}

void Patch::advanceKnobs(bool jump) noexcept {
  if (knobs.advance(jump)) derive();
}

void Patch::advanceControllers(bool jump) noexcept {
  if (jump) addedResonance_.snap();
  const float now = std::clamp(knobs[kResonance] + addedResonance_.next().to, 0.0f, 1.0f);
  resonance = {jump ? now : resonance.to, now};
}

void Patch::derive() noexcept {
  circuit = {knobs.choice<wire::Wave>(kOsc1Wave), knobs.choice<wire::Wave>(kOsc2Wave),
             knobs.choice<wire::FilterType>(kFilterType)};
  ampShape = Envelope::Shape::of(knobs[kAttackMs], knobs[kDecayMs], knobs[kSustain],
                                 knobs[kReleaseMs], rateHz);
  filterShape = Envelope::Shape::of(knobs[kFilterAttackMs], knobs[kFilterDecayMs],
                                    knobs[kFilterSustain], knobs[kFilterReleaseMs], rateHz);
  osc2Ratio = std::exp2((knobs[kOsc2Semis] + knobs[kOsc2Cents] / 100.0) / 12);
  cutoffOctaves = static_cast<float>(std::log2(knobs[kCutoffHz] / rateHz));
  gain = kVoiceGain * dbToGain(knobs[kLevelDb]);
  usesLfo = knobs[kLfoCents] + knobs[kLfoFilterSemis] + knobs[kLfoToLevel] + knobs[kLfoToPulse] > 0;
  usesFm = knobs[kFm] + knobs[kFmEnvelope] > 0;
}

}  // namespace kb::devices
