#pragma once

#include <cstdlib>
#include <memory>

#include "loader/Interpolation.h"
#include "sampling/Courier.h"

namespace kb::sampling {

// Audio held whole in memory, with silence around it for interpolation to read. The control thread
// fills it, and gives it to the audio thread only once it is complete.
class Sound {
 public:
  Sound(int channels, int64_t frames)
      : channels_(channels),
        frames_(frames),
        // Not cleared, since in a browser that would hold up the sound.
        samples_(static_cast<float*>(std::malloc(sizeof(float) * channels * sideLength()))) {
    for (int side = 0; side < channels_ && samples_; ++side) {
      std::fill_n(start(side) - kInterpolationMargin, kInterpolationMargin, 0.0f);
      std::fill_n(start(side) + frames_, kInterpolationMargin, 0.0f);
    }
  }

  bool fitsInMemory() const { return samples_ != nullptr; }
  bool isComplete() const { return filledFrames_ == frames_; }

  void fill(int64_t firstFrame, std::span<const float> samples) {
    const size_t frames = samples.size() / channels_;
    for (int side = 0; side < channels_; ++side) {
      std::copy_n(&samples[side * frames], frames, start(side) + firstFrame);
    }
    filledFrames_ += static_cast<int64_t>(frames);
  }

  Sides sidesFrom(int64_t frame) const noexcept {
    return {start(0) + frame, start(channels_ - 1) + frame};
  }

 private:
  struct Free {
    void operator()(float* samples) const { std::free(samples); }
  };

  size_t sideLength() const noexcept { return frames_ + 2 * kInterpolationMargin; }
  float* start(int side) const noexcept {
    return samples_.get() + side * sideLength() + kInterpolationMargin;
  }

  int channels_;
  int64_t frames_, filledFrames_ = 0;
  std::unique_ptr<float, Free> samples_;
};

}  // namespace kb::sampling
