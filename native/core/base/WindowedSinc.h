#pragma once

#include <cmath>
#include <numbers>

namespace kb {

// A low-pass filter's response at `frames` from its centre. `cutoff` is a share of the sample rate,
// and a higher `taper` buys a deeper stop band with a wider slope.
inline double windowedSinc(double frames, double cutoff, double halfLength, double taper) {
  const double angle = 2 * std::numbers::pi * cutoff * frames, reach = frames / halfLength;
  if (std::abs(reach) >= 1) return 0;
  const double window = std::cosh(taper * std::sqrt(1 - reach * reach)) / std::cosh(taper);
  return 2 * cutoff * window * (angle == 0 ? 1 : std::sin(angle) / angle);
}

}  // namespace kb
