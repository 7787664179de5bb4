#pragma once

#include "sampling/stream/Tape.h"

namespace kb::sampling {

// Plays a stretch of a reel once, whatever the song does. It waits for audio that is late. Audio
// thread.
class FreeRun {
 public:
  explicit FreeRun(Pages& pages) : pages_(pages), tape_(pages) {}

  void start(const Cue& cue, double endPosition, int frame = 0) noexcept {
    cue_ = cue;
    endPosition_ = endPosition;
    startFrame_ = frame;
  }
  void stop() noexcept { endPosition_ = 0; }

  bool isRunning() const noexcept { return cue_.position < endPosition_; }
  double frac() const noexcept { return cue_.position / cue_.reel.frames; }

  void plan() noexcept {
    if (isRunning())
      pages_.want(cue_.reel, cue_.position, cue_.position + Pages::kAheadFrames, true);
  }

  void render(Signal& into) noexcept {
    const int start = std::exchange(startFrame_, 0);
    if (isRunning()) {
      const double frames =
          std::min<double>(std::ceil(endPosition_ - cue_.position), kBlockFrames - start);
      if (tape_.play(cue_, start, static_cast<int>(frames))) cue_.position += frames;
    }
    tape_.finish(into);
  }

 private:
  Pages& pages_;
  Tape tape_;
  Cue cue_;
  double endPosition_ = 0;
  int startFrame_ = 0;
};

}  // namespace kb::sampling
