#include "sampling/stream/Tape.h"

namespace kb::sampling {

bool Tape::play(const Cue& cue, int startFrame, int frames) noexcept {
  if (cue.position >= cue.reel.end()) return true;
  if (!hasArrived(cue, frames)) return false;
  if (!continues(cue, startFrame)) {
    leave();
    entry_ = cutsSound(cue) ? Fade::in(startFrame, kCrossfadeFrames) : Fade();
    frame_ = startFrame;
  }
  cue_ = cue;
  mix(frames, {});
  return true;
}

bool Tape::hasArrived(const Cue& cue, int frames) const noexcept {
  const double last =
      std::min(cue.position + (frames + kCrossfadeFrames) * cue.speed, cue.reel.end());
  return pages_.find(cue.reel, Pages::indexAt(cue.position)) &&
         pages_.find(cue.reel, Pages::indexAt(last));
}

bool Tape::continues(const Cue& cue, int startFrame) const noexcept {
  return cue_ && frame_ == startFrame && cue_->reel == cue.reel && cue_->gain == cue.gain &&
         std::abs(cue_->position - cue.position) < 0.01;
}

// A cut through silence gets no fade, which would blunt the next attack or let a little of it out.
bool Tape::cutsSound(const Cue& cue) const noexcept {
  const auto frame = static_cast<int64_t>(cue.position);
  const auto page = pages_.find(cue.reel, Pages::indexAt(cue.position));
  return frame > 0 && page && !followsSilence(*page, frame % Pages::kFrames);
}

void Tape::leave() noexcept {
  if (cue_ && cutsSound(*cue_)) mix(kCrossfadeFrames, Fade::out(frame_, kCrossfadeFrames));
  cue_.reset();
}

void Tape::mix(int frames, Fade exit) noexcept {
  Cue& cue = *cue_;
  const auto gainsAt = [&](int at) {
    return cue.gain * cue.in.at(at) * cue.out.at(at) * entry_.at(at) * exit.at(at);
  };
  for (const int end = frame_ + frames; frame_ < end && cue.position < cue.reel.end();) {
    const int64_t index = Pages::indexAt(cue.position);
    const auto page = pages_.find(cue.reel, index);
    if (!page) return;
    const auto pageStart = static_cast<double>(index * Pages::kFrames);
    const double left = std::min(pageStart + Pages::kFrames, cue.reel.end()) - cue.position;
    const auto count =
        static_cast<int>(std::min<double>(std::ceil(left / cue.speed), end - frame_));

    float audio[2][kBlockFrames];
    interpolate(*page, cue.position - pageStart, cue.speed, {audio[0], audio[1]}, count);
    mixInto(mixed_, frame_, {audio[0], audio[1]}, count, gainsAt);
    cue.position += count * cue.speed;
    frame_ += count;
    mixedFrames_ = std::max(mixedFrames_, frame_);
  }
}

void Tape::finish(Signal& into) noexcept {
  if (frame_ < kBlockFrames) leave();
  frame_ = 0;
  if (cue_) {
    for (Fade* fade : {&entry_, &cue_->in, &cue_->out}) fade->nextBlock();
  }
  if (mixedFrames_ == 0) return;
  into.open();
  mixInto(into.channels, 0, {mixed_[0], mixed_[1]}, kBlockFrames, [](int) { return splat(1); });
  for (auto& side : mixed_) {
    std::fill(std::copy_n(side + kBlockFrames, kCrossfadeFrames, side), std::end(side), 0.0f);
  }
  mixedFrames_ = std::max(mixedFrames_ - kBlockFrames, 0);
}

}  // namespace kb::sampling
