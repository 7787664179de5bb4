#pragma once

#include <array>

namespace kb {

// Two sides of some audio. They are the same for a mono sound.
using Sides = std::array<const float*, 2>;

// Interpolation reads this many frames either side of a position, at most.
inline constexpr int kInterpolationMargin = 260;

// Builds the tables, which the first use would otherwise do. Not for the audio thread.
void prepareInterpolation();

// Writes the sound at `position`, `position + step` and so on, through a windowed sinc that keeps
// images and aliases about 100 dB down. The step may be negative.
void interpolate(Sides from, double position, double step, std::array<float*, 2> to,
                 int frames) noexcept;

}  // namespace kb
