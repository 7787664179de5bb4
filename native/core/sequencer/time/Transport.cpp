#include "sequencer/time/Transport.h"

namespace kb::sequencing {

Transport::Transport(const EngineContext& context)
    : context_(context), own_(context.sampleRateHz), shared_(own_), idle_(own_) {}

void Transport::pin(double tick, double frame) noexcept {
  idle_.setSteadyTempo(ruling().tempoAt(restTick_));
  zeroFrame_ = frame - running().framesAt(tick);
  songZeroFrame_ = nearest(frame) - running().frameOfTick(tick);
}

void Transport::jump(Motion motion, Tick tick, double frame, Stretch::Entry entry) noexcept {
  steadyOffset_ += tickAt(frame) - tick;
  leapTicks_ += tick - std::exchange(nextTick_, tick);
  motion_ = motion;
  entry_ = entry;
  pin(tick, frame);
  findWrap();
}

// Later ticks fall on the same frames, counted from the song's start, wherever play began.
void Transport::playFrom(Tick tick, int64_t frame) noexcept {
  const int64_t zeroFrame = frame - ruling().frameOfTick(tick);
  jump(Motion::kPlaying, tick, zeroFrame + ruling().framesAt(tick), Stretch::kJump);
  zeroFrame_ = songZeroFrame_ = zeroFrame;
}

void Transport::swapTempos(TempoMap& tempos) noexcept {
  const double tick = runningTick();
  std::swap(own_, tempos);
  pin(tick, context_.frame);
}

void Transport::shareTempo(double tempoBpm) noexcept {
  if (tempoBpm == (isShared_ ? shared_.tempoAt(0) : 0)) return;
  const double tick = runningTick();
  isShared_ = tempoBpm > 0;
  if (isShared_) shared_.setSteadyTempo(tempoBpm);
  pin(tick, context_.frame);
}

void Transport::setMeter(const wire::SetTimeSignature& meter) noexcept {
  info_.timeSigNum = meter.timeSigNum;
  info_.timeSigDen = meter.timeSigDen;
}

bool Transport::loops() const noexcept {
  return loop_.on && loop_.endTick > loop_.startTick && !loopSuspended_ && untilTick_ == kNever;
}

// A song that was sent past the loop's end plays on from there.
void Transport::findWrap() noexcept {
  wrapTick_ = isPlaying() && loops() && nextTick_ < loop_.endTick ? loop_.endTick : kNever;
}

// A loop that is moved behind the playhead fetches it at the next bar line, which keeps the beat.
void Transport::setLoop(const wire::SetLoop& loop) noexcept {
  loop_ = loop;
  findWrap();
  if (isPlaying() && loops() && wrapTick_ == kNever) wrapTick_ = ceilTo(nextTick_, barTicks());
}

void Transport::suspendLoop(bool suspended) noexcept {
  if (std::exchange(loopSuspended_, suspended) == suspended) return;
  if (suspended) pass_ = 0;
  setLoop(loop_);
}

void Transport::seek(Tick tick) noexcept {
  if (motion_ != Motion::kStopped) return playFrom(tick, context_.frame);
  const double idleTick = runningTick();
  restTick_ = tick;
  pin(idleTick, context_.frame);
}

void Transport::play(Tick leadTicks, Tick untilTick) noexcept {
  if (motion_ != Motion::kStopped) return;
  untilTick_ = untilTick;
  pass_ = 0;
  jump(Motion::kLeadingIn, restTick_ - leadTicks, context_.frame, Stretch::kJump);
}

void Transport::stop() noexcept {
  if (motion_ == Motion::kStopped) return;
  if (isPlaying()) restTick_ = nextTick_ == wrapTick_ ? loop_.startTick : nextTick_;
  untilTick_ = kNever;
  jump(Motion::kStopped, nextTick_, frameAt(nextTick_), Stretch::kJump);
}

void Transport::slip(double ticks) noexcept { pin(runningTick() + ticks, context_.frame); }

void Transport::leap(double ticks) noexcept {
  const double tick = runningTick() + ticks;
  jump(motion_, nearest(tick), context_.frame, Stretch::kJump);
  pin(tick, context_.frame);
}

Tick Transport::firstTickFrom(int64_t frame) const noexcept {
  auto tick = static_cast<Tick>(std::floor(tickAt(frame - 0.5)));
  while (nearest(frameAt(tick)) < frame) ++tick;
  return tick;
}

Tick Transport::limitTick() const noexcept {
  if (motion_ == Motion::kStopped) return kNever;
  return std::max(nextTick_, isPlaying() ? std::min(wrapTick_, untilTick_) : restTick_);
}

void Transport::cross(Tick limit) noexcept {
  if (motion_ == Motion::kLeadingIn) return playFrom(restTick_, nearest(frameAt(restTick_)));
  if (limit >= untilTick_) return stop();
  ++pass_;
  jump(Motion::kPlaying, loop_.startTick, frameAt(limit), Stretch::kWrap);
}

void Transport::describe() noexcept {
  info_.playing = isPlaying();
  info_.looping = loops();
  info_.tick = std::max(songTick(), 0.0);
  info_.tempoBpm = tempo();
  info_.loopStartTick = loop_.startTick;
  info_.loopEndTick = loop_.endTick;
  info_.clock = &ruling();
}

std::span<const Stretch> Transport::advance() noexcept {
  const int64_t blockStart = context_.frame;
  if (motion_ == Motion::kLeadingIn && nearest(frameAt(restTick_)) <= blockStart) cross(restTick_);
  describe();

  size_t stretchCount = 0, spanCount = 0;
  for (int frame = 0; frame < kBlockFrames && stretchCount < kMaxStretches;) {
    const Tick limit = limitTick();
    const Tick due = std::max(nextTick_, firstTickFrom(blockStart + kBlockFrames));
    Stretch& stretch = stretches_[stretchCount++];
    stretch = {.motion = motion_,
               .entry = std::exchange(entry_, Stretch::kOnward),
               .onGrid = motion_ != Motion::kStopped || isShared_,
               .from = nextTick_,
               .to = std::min(due, limit),
               .leapTicks = std::exchange(leapTicks_, 0),
               .barTicks = barTicks(),
               .pass = pass_,
               .startFrame = frame,
               .steadyOffset = steadyOffset_,
               .zeroFrame = zeroFrame_ - blockStart,
               .tempos = &running()};
    const int endFrame = limit < due ? stretch.frameOf(limit) : kBlockFrames;
    if (isPlaying() && endFrame > frame) {
      spans_[spanCount++] = {frame, endFrame - frame, blockStart + frame - songZeroFrame_};
    }
    nextTick_ = stretch.to;
    frame = endFrame;
    if (limit < due) cross(limit);
  }
  info_.spans = {spans_.data(), spanCount};
  return {stretches_.data(), stretchCount};
}

}  // namespace kb::sequencing
