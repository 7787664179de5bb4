#pragma once

#include <algorithm>
#include <cmath>

#include "messages/mixer.h"

namespace kb {

// A parameter's range and curve, as src/music/params/spec.js describes them.
struct ParamRange {
  float min = 0.0f, max = 1.0f, defaultValue = 0.0f;
  wire::Curve curve = wire::Curve::kLinear;

  // From a lane's or a hardware control's travel, 0 to 1, to real units.
  float valueAt(float travel) const noexcept {
    const float t = std::clamp(travel, 0.0f, 1.0f);
    switch (curve) {
      case wire::Curve::kLog:
        return t == 1.0f ? max : min * std::pow(max / min, t);
      case wire::Curve::kStepped:
        return std::round(min + (max - min) * t);
      case wire::Curve::kSquared:
        return min + (max - min) * t * t;
      case wire::Curve::kFader:
        return max - (max - min) * (1 - t) * (1 - t);
      default:
        return min + (max - min) * t;
    }
  }
};

}  // namespace kb
