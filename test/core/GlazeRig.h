#pragma once

#include "DeviceRig.h"
#include "messages/devices.h"
#include "params/Glaze.h"

namespace kb::test {

inline double hzOfPitch(double pitch) { return 440 * std::exp2((pitch - 69) / 12); }

// A Glaze that plays one steady sine through an open filter, until it is set otherwise. A note's id
// is its pitch.
struct GlazeRig : DeviceRig {
  using P = params::Glaze;

  explicit GlazeRig(Settings settings = {}, double rateHz = 48'000)
      : DeviceRig(wire::DeviceKind::kGlaze, rateHz) {
    set({{P::kOsc1Wave, wire::Wave::kSine}, {P::kOsc2Level, 0}, {P::kOsc2Cents, 0}});
    set({{P::kCutoffHz, 20'000}, {P::kResonance, 0}, {P::kEnvelopeSemis, 0}, {P::kKeyTracking, 0}});
    set({{P::kVelocityToFilter, 0}, {P::kSustain, 1}, {P::kReleaseMs, 50}});
    set(settings);
  }

  void press(uint8_t pitch, float velocity = 1, uint8_t frame = 0) {
    play({Event::kNoteOn, frame, pitch, pitch, velocity});
  }
  void lift(uint8_t pitch) { play({Event::kNoteOff, 0, pitch, pitch}); }
  void send(Event::Kind kind, uint32_t id, float value) { play({kind, 0, 0, id, value}); }

  // What it plays once the latest changes have settled.
  Take steady() {
    render(0.1);
    return render(0.25);
  }
};

}  // namespace kb::test
