#pragma once

#include "sequencer/Outlet.h"

namespace kb::sequencing {

// Something that the player did, on the screen or on hardware.
struct Gesture {
  enum Kind : uint8_t { kPress, kRelease, kExpress, kController };

  // The time of a gesture that has none of its own.
  static constexpr double kOnArrival = std::numeric_limits<double>::infinity();

  Kind kind = kPress;
  uint32_t strip = 0;
  uint32_t id = 0;  // One press of a key, or a controller.
  double atSeconds = 0;
  uint8_t pitch = 0;
  float value = 0;  // A velocity, or a controller's value.
  Expression expression;
};

}  // namespace kb::sequencing
