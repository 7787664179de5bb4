#pragma once

#include "device/Event.h"
#include "devices/glaze/Envelope.h"
#include "devices/parts/FilterShape.h"
#include "devices/parts/Knobs.h"
#include "params/Glaze.h"

namespace kb::devices {

// The settings that cannot glide. A voice keeps those that it was made with.
struct Circuit {
  wire::Wave wave1{}, wave2{};
  wire::FilterType filterType{};

  bool operator==(const Circuit&) const = default;
};

// What all of a Glaze's voices share: its knobs, the channel's controllers, and what follows from
// them. Audio thread.
struct Patch : params::Glaze {
  explicit Patch(double sampleRateHz);

  void take(const Event& event) noexcept;

  // Moves on by one block. With `jump`, nothing glides.
  void advanceKnobs(bool jump) noexcept;
  void advanceControllers(bool jump) noexcept;

  double rateHz;
  float blockSeconds;
  Knobs<params::Glaze> knobs;

  Circuit circuit;
  Envelope::Shape ampShape, filterShape;
  double osc2Ratio = 1;
  float cutoffOctaves = 0.0f;  // Counted from the sample rate, so negative.
  float gain = 0.0f;
  bool usesLfo = false, usesFm = false;

  Ramp resonance;     // The knob and its controller together.
  float bend = 0.0f;  // From −1 to 1, as is brightness.
  float brightness = 0.0f;
  float wheel = 0.0f;  // From 0 to 1, as is pressure.
  float pressure = 0.0f;

 private:
  void derive() noexcept;

  Glide addedResonance_;
};

}  // namespace kb::devices
