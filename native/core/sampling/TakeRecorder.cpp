#include "sampling/TakeRecorder.h"

#include <cmath>
#include <utility>

namespace kb::sampling {

// Keeping in step with peers moves the song by less than this, and starts no new pass.
constexpr double kSmallestJumpTicks = 30;

void TakeRecorder::handle(const wire::SetDeviceLatency& message) {
  context_.commands.post(
      [this, frames = message.outputFrames + message.inputFrames] { deviceFrames_ = frames; });
}

void TakeRecorder::handle(const wire::StartTake& message) {
  context_.commands.post([this, message] {
    if (take_.number != 0) end();
    take_ = {.number = message.take, .channels = std::clamp(message.channels, 1, 2)};
  });
}

void TakeRecorder::handle(const wire::StopTake&) {
  context_.commands.post([this] { take_.isStopping = true; });
}

void TakeRecorder::record(const TransportInfo& transport) noexcept {
  meter();
  if (take_.number == 0) return;
  const auto maxFrames = static_cast<int64_t>(wire::kMaxTakeSeconds * context_.sampleRateHz);
  followSong(transport);
  gather(static_cast<int>(std::min<int64_t>(kBlockFrames, maxFrames - take_.frames)));
  if (take_.frames == maxFrames || (take_.isStopping && take_.frames >= take_.lastMarkFrame)) {
    end();
  } else if (take_.pieceFrames == kPieceFrames) {
    sendPiece();
  }
}

void TakeRecorder::meter() noexcept {
  if (!context_.input.sounding) return;
  peak_ = std::max(peak_, context_.input.peak());
  if (context_.isReportBlock)
    context_.reports.pushIfRoomy(wire::InputLevel{std::exchange(peak_, 0.0f)});
}

void TakeRecorder::followSong(const TransportInfo& transport) noexcept {
  int blockFrame = 0;
  for (const SongSpan& span : transport.spans) {
    if (!transport.recording || take_.isStopping) break;
    const double tick = std::max(transport.clock->tickOfFrame(span.songFrame), 0.0);
    if (!take_.followsSong || std::abs(tick - take_.reachedTick) > kSmallestJumpTicks) {
      mark(span.blockFrame, tick);
    }
    take_.reachedTick = transport.clock->tickOfFrame(span.songFrame + span.frames);
    blockFrame = span.blockFrame + span.frames;
  }
  if (take_.followsSong && blockFrame < kBlockFrames) mark(blockFrame, -1);
}

// The song passes through the mixer and the speaker, and the answer to it comes back through the
// microphone, which the engine hears a block late.
void TakeRecorder::mark(int blockFrame, double tick) noexcept {
  const int latencyFrames = stage_.latencyFrames() + deviceFrames_ + kBlockFrames;
  take_.followsSong = tick >= 0;
  take_.lastMarkFrame = take_.frames + blockFrame + latencyFrames;
  context_.reports.push(
      wire::TakeMarked{take_.number, static_cast<double>(take_.lastMarkFrame), tick});
}

void TakeRecorder::gather(int frames) noexcept {
  const Signal& input = context_.input;
  float* to = &piece_[take_.pieceFrames * take_.channels];
  for (int frame = 0; frame < frames; ++frame) {
    for (int side = 0; side < take_.channels; ++side) {
      *to++ = input.sounding ? input.channels[side][frame] : 0.0f;
    }
  }
  take_.pieceFrames += frames;
  take_.frames += frames;
}

void TakeRecorder::sendPiece() noexcept {
  const auto samples = std::span(piece_).first(take_.pieceFrames * take_.channels);
  context_.reports.push(wire::TakeGrew{take_.number, context_.sampleRateHz, samples});
  take_.pieceFrames = 0;
}

void TakeRecorder::end() noexcept {
  sendPiece();
  context_.reports.push(wire::TakeEnded{take_.number});
  take_ = {};
}

}  // namespace kb::sampling
