#include "devices/parts/DelayLine.h"

#include <utility>

namespace kb::devices {

DelayLine::DelayLine(double longestFrames)
    : ringFrames_((static_cast<int>(longestFrames) / kBlockFrames + 2) * kBlockFrames),
      samples_(ringFrames_ + kBlockFrames) {}

void DelayLine::write(const float* block) noexcept {
  std::copy_n(block, kBlockFrames, &samples_[writeAt_]);
  if (writeAt_ == 0) std::copy_n(block, kBlockFrames, &samples_[ringFrames_]);
  writeAt_ += kBlockFrames;
  if (writeAt_ == ringFrames_) writeAt_ = 0;
  filledFrames_ = std::min(filledFrames_ + kBlockFrames, ringFrames_);
}

void DelayLine::copyPast(int frames, float* block) const noexcept {
  std::copy_n(&samples_[writeAt_ - frames + (frames > writeAt_ ? ringFrames_ : 0)], kBlockFrames,
              block);
  if (frames > filledFrames_)
    std::fill_n(block, std::min(frames - filledFrames_, kBlockFrames), 0.0f);
}

void DelayLine::read(int frames, float* block) noexcept {
  frames = std::clamp(frames, kBlockFrames, ringFrames_);
  if (filledFrames_ <= kBlockFrames) {
    delayFrames_ = frames;
    fadeBlocksLeft_ = 0;
  } else if (fadeBlocksLeft_ == 0 && frames != delayFrames_) {
    leavingFrames_ = std::exchange(delayFrames_, frames);
    fadeBlocksLeft_ = kFadeBlocks;
  }
  copyPast(delayFrames_, block);
  if (fadeBlocksLeft_ == 0) return;

  float leaving[kBlockFrames];
  copyPast(leavingFrames_, leaving);
  const auto blocks = static_cast<float>(fadeBlocksLeft_--);
  Ramp{blocks / kFadeBlocks, (blocks - 1) / kFadeBlocks}.forEach([&](int at, Vec4 shares) {
    store(block + at, load(block + at) + (load(leaving + at) - load(block + at)) * shares);
  });
}

}  // namespace kb::devices
