#pragma once

#include "base/Glide.h"
#include "devices/parts/FilterShape.h"
#include "devices/parts/Svf.h"

namespace kb::devices {

// A two-pole filter on both sides, which glides between any two settings. While it is flat it costs
// nothing and changes nothing. Audio thread.
class StereoFilter {
 public:
  explicit StereoFilter(double sampleRateHz);

  void aim(float warp, const FilterShape& shape) noexcept;

  // Forgets its sound, and jumps to the setting that it was last given.
  void restart() noexcept;

  void process(Signal& audio) noexcept;
  bool rings() const noexcept;

 private:
  bool isFlat() const noexcept { return dry_.restsAt(1) && band_.restsAt(0) && low_.restsAt(0); }

  Glide warp_, damping_, dry_, band_, low_;
  Svf state_;
};

}  // namespace kb::devices
