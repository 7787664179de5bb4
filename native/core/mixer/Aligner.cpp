#include "mixer/Aligner.h"

#include <bit>

namespace kb {

void Aligner::setDelay(int frames, CommandQueue& commands) {
  if (frames == postedFrames_) return;
  postedFrames_ = frames;
  std::vector<float> larger;
  if (frames + kBlockFrames > postedLength_) {
    postedLength_ = static_cast<int>(std::bit_ceil(static_cast<unsigned>(frames + kBlockFrames)));
    larger.resize(2 * postedLength_);
  }
  commands.post([this, frames, larger = std::move(larger)]() mutable {
    wantedFrames_ = frames;
    if (!larger.empty()) grow(larger);
  });
}

void Aligner::grow(std::vector<float>& larger) noexcept {
  const int before = length();
  for (int side = 0; side < 2; ++side) {
    const auto ring = history_.begin() + side * before;
    std::rotate_copy(ring, ring + writeAt_, ring + before, &larger[side * larger.size() / 2]);
  }
  history_.swap(larger);
  writeAt_ = before;
  beganInSilence_ = beganInSilence_ && heldFrames_ < before;
}

void Aligner::delay(Signal& signal) noexcept {
  const int wanted = skipped_ ? 0 : wantedFrames_;
  if (idle_) {
    if (!signal.sounding) return;
    frames_ = wanted;
    heldFrames_ = 0;
    beganInSilence_ = true;
    fade_.snap();
  }

  quietFrames_ = signal.sounding ? 0 : quietFrames_ + kBlockFrames;
  signal.open();
  for (int side = 0; side < 2; ++side) {
    std::copy_n(signal.channels[side], kBlockFrames, &history_[side * length() + writeAt_]);
  }
  heldFrames_ = std::min(heldFrames_ + kBlockFrames, length());

  const bool canReach = beganInSilence_ || heldFrames_ >= wanted + kBlockFrames;
  if (wanted != frames_ && canReach && fade_.restsAt(0)) {
    fadingFromFrames_ = std::exchange(frames_, wanted);
    fade_.aim(1);
    fade_.snap();
    fade_.aim(0);
  }
  read(frames_, signal);
  if (!fade_.restsAt(0)) {
    Signal before;
    read(fadingFromFrames_, before);
    signal.crossfade(before, fade_.next());
  }
  writeAt_ = (writeAt_ + kBlockFrames) & (length() - 1);
  idle_ = quietFrames_ > frames_ && fade_.restsAt(0);
}

void Aligner::read(int delayFrames, Signal& into) const noexcept {
  const int start = (writeAt_ - delayFrames) & (length() - 1);
  const int beforeWrap = std::min(kBlockFrames, length() - start);
  const int stale = std::clamp(delayFrames + kBlockFrames - heldFrames_, 0, kBlockFrames);
  for (int side = 0; side < 2; ++side) {
    const float* ring = &history_[side * length()];
    std::copy_n(ring + start, beforeWrap, into.channels[side]);
    std::copy_n(ring, kBlockFrames - beforeWrap, into.channels[side] + beforeWrap);
    std::fill_n(into.channels[side], stale, 0.0f);
  }
  into.sounding = true;
}

}  // namespace kb
