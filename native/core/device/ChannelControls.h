#pragma once

#include "base/Glide.h"
#include "base/Levels.h"
#include "device/Event.h"
#include "params/Controller.h"

namespace kb {

// The MIDI controllers that every built-in instrument obeys alike: channel volume, expression, pan
// and the sustain pedal. At rest they leave the sound unchanged. Audio thread.
class ChannelControls {
 public:
  explicit ChannelControls(double sampleRateHz) : left_(sampleRateHz, 1), right_(sampleRateHz, 1) {}

  // Give it every event. True if this one lifted the pedal, so that the notes it held must end.
  bool take(const Event& event) noexcept {
    const bool wasSustaining = sustaining_;
    if (event.kind == Event::kSilence) sustaining_ = false;
    if (event.kind == Event::kController) setController(event.id, event.value);
    return wasSustaining && !sustaining_;
  }

  bool sustaining() const noexcept { return sustaining_; }

  // The left and right gains of this block. They jump if the instrument was silent in the last one.
  std::array<Ramp, 2> nextGains(bool wasSilent) noexcept {
    if (wasSilent) {
      left_.snap();
      right_.snap();
    }
    return {left_.next(), right_.next()};
  }

 private:
  enum : uint8_t { kVolume = 7, kPan = 10, kExpression = 11, kSustain = 64 };

  static constexpr float restOf(uint32_t controller) {
    return params::Controller::kRanges[controller].defaultValue;
  }

  void setController(uint32_t controller, float value) noexcept {
    switch (controller) {
      case kVolume:
        volume_ = value / restOf(kVolume);
        return aimGains();
      case kExpression:
        expression_ = value / restOf(kExpression);
        return aimGains();
      case kPan:
        pan_ = std::clamp((value - restOf(kPan)) / (127 - restOf(kPan)), -1.0f, 1.0f);
        return aimGains();
      case kSustain:
        sustaining_ = value >= 63.5f;
        return;
      default:
        return;
    }
  }

  // General MIDI's curve: half the value is 12 dB down.
  void aimGains() noexcept {
    const float level = volume_ * expression_;
    const auto [left, right] = panGains(pan_);
    left_.aim(level * level * left);
    right_.aim(level * level * right);
  }

  float volume_ = 1.0f, expression_ = 1.0f, pan_ = 0.0f;
  bool sustaining_ = false;
  Glide left_, right_;
};

}  // namespace kb
